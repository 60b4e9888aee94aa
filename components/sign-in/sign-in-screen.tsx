import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { FoundPhotosNotice } from '@/components/receipts/found-photos-screen';
import { Button, IconButton } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { FormScroll } from '@/components/ui/form-scroll';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { AS_TYPED, TextField } from '@/components/ui/text-field';
import { useLeave } from '@/hooks/navigation/use-leave';
import { useAccountId } from '@/hooks/app/use-workspace';
import { useLastSignIn, type LastSignIn } from '@/hooks/session/use-session';
import { useSignInForm } from '@/hooks/session/use-sign-in-form';
import { appName } from '@/libs/device/build';

const MARK: number = require('@/assets/icon.png');

export function SignInScreen(): ReactElement {
  const remembered = useLastSignIn();
  return <Screen>{remembered && <SignInForm remembered={remembered} />}</Screen>;
}

function SignInForm({ remembered }: { remembered: LastSignIn }): ReactElement {
  const { asksForServer, typed, errors, warning, failure, isBusy, change, submit, help } =
    useSignInForm(remembered);
  const isSigningInAgain = useAccountId() !== null;
  const [showsPassword, setShowsPassword] = useState(false);
  const leave = useLeave();
  const usernameInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);

  return (
    <FormScroll>
      <View style={styles.intro}>
        <Image source={MARK} accessibilityLabel="" aria-hidden style={styles.mark} />
        <Text role="heading" variant="largeTitle">
          {isSigningInAgain ? 'Session expired' : appName}
        </Text>
        <Text colour="quietInk">
          {isSigningInAgain
            ? 'Your expenses are safe on this device. Enter your password to go on.'
            : 'Record expenses and receipts on the road, and upload them to your company.'}
        </Text>
      </View>
      {!isSigningInAgain && <FoundPhotosNotice />}
      {asksForServer && (
        <TextField
          label="Server URL"
          {...AS_TYPED}
          inputMode="url"
          placeholder="https://ap.example.com"
          enterKeyHint="next"
          value={typed.serverUrl}
          error={errors.serverUrl}
          onChangeText={(serverUrl) => change({ serverUrl })}
          onSubmitEditing={() => usernameInput.current?.focus()}
        />
      )}
      <Columns>
        <TextField
          ref={usernameInput}
          label="Username"
          {...AS_TYPED}
          autoComplete="username"
          enterKeyHint="next"
          value={typed.username}
          error={errors.username}
          onChangeText={(username) => change({ username })}
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <TextField
          ref={passwordInput}
          label="Password"
          {...AS_TYPED}
          secureTextEntry={!showsPassword}
          accessory={
            <IconButton
              label={showsPassword ? 'Hide password' : 'Show password'}
              icon={showsPassword ? 'eye-off' : 'eye'}
              colour="quietInk"
              size={20}
              onPress={() => setShowsPassword(!showsPassword)}
            />
          }
          autoComplete="current-password"
          enterKeyHint="go"
          value={typed.password}
          error={errors.password}
          onChangeText={(password) => change({ password })}
          onSubmitEditing={submit}
        />
      </Columns>
      <Notice tone="caution" message={warning} />
      <Notice tone="danger" message={failure} />
      <Button label="Sign in" look="filled" busy={isBusy} onPress={submit} />
      {isSigningInAgain && <Button label="Cancel" disabled={isBusy} onPress={leave} />}
      <Button label="Help" onPress={help} />
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 8, marginTop: 28, marginBottom: 12 },
  mark: { width: 64, height: 64, marginBottom: 8, borderRadius: 15 },
});
