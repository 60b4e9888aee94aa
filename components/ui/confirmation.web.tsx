import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useOpenQuestion } from '@/hooks/ui/use-confirmation';
import { themedStyles } from '@/hooks/ui/use-palette';

import { Button } from './button';
import { Text } from './text';

/** React Native's Alert does nothing in a browser. */
export function Confirmation(): ReactElement | null {
  const question = useOpenQuestion();
  const styles = useStyles();
  if (!question) return null;
  const { title, message, yes, no, destructive, answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <View style={styles.dialog}>
          <Text role="heading" variant="headline" centred>
            {title}
          </Text>
          <Text variant="callout" centred style={styles.message}>
            {message}
          </Text>
          <Button label={no} look="tinted" onPress={() => answer(false)} />
          <Button
            label={yes}
            look={destructive ? 'destructive' : 'filled'}
            onPress={() => answer(true)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flexGrow: 1, justifyContent: 'center', padding: 16, backgroundColor: palette.scrim },
  dialog: {
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    gap: 8,
    padding: 20,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.sheet,
  },
  message: { marginBottom: 8 },
}));
