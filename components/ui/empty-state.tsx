import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = PropsWithChildren<{ icon: IconName; title?: string; message: string }>;

/** Fills the place of what is not there. Children are the ways forward. */
export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.centred}>
      <Icon name={icon} colour="outline" size={40} />
      {title !== undefined && (
        <Text role="heading" variant="figure" centred style={styles.words}>
          {title}
        </Text>
      )}
      <Text colour="quietInk" centred style={styles.words}>
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 48,
  },
  words: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 12 },
});
