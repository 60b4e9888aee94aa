import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormScroll } from '@/components/ui/form-scroll';
import { FactRow, Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { useHelp, type Fact } from '@/hooks/help/use-help';
import { useLeave } from '@/hooks/navigation/use-leave';
import { themedStyles } from '@/hooks/ui/use-palette';

const rowsOf = (facts: Fact[]): ReactElement[] =>
  facts.map(([label, value]) => <FactRow key={label} {...{ label, value }} />);

export function HelpScreen(): ReactElement {
  const styles = useStyles();
  const help = useHelp();
  const [isPreviewing, setPreviewing] = useState(false);
  return (
    <Screen isSheet>
      <TopBar
        title={isPreviewing ? 'Diagnostics' : 'Help'}
        right={<Button label="Close" onPress={useLeave()} />}
      />
      {isPreviewing ? (
        <FormScroll key="preview">
          <Text variant="callout" colour="quietInk">
            This is all that is shared. It holds no password, amount, note, description or photo.
          </Text>
          <Notice tone="danger" message={help.failure} />
          <Button label="Share" icon="share" look="filled" onPress={help.share} />
          <View style={styles.log}>
            <Text testID="diagnostics" variant="detail" selectable>
              {help.diagnostics}
            </Text>
          </View>
        </FormScroll>
      ) : (
        <FormScroll key="help">
          <Group>{rowsOf(help.about)}</Group>
          <Button
            label="Share diagnostics"
            icon="share"
            look="tinted"
            onPress={() => setPreviewing(true)}
          />
          <Text variant="detail" colour="quietInk">
            For your help desk. You see it before it is shared. Do not uninstall the app to mend a
            problem: that erases what is not uploaded yet.
          </Text>
          <Group title="Lists">{rowsOf(help.lists)}</Group>
        </FormScroll>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  log: { padding: 14, borderRadius: 14, backgroundColor: palette.input },
}));
