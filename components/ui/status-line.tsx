import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colour } from '@/hooks/ui/use-palette';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { icon: IconName; colour: Colour; status: string; reason?: string | null };

export function StatusLine({ icon, colour, status, reason }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} colour={colour} size={15} />
      <Text variant="detail" colour={colour} style={styles.words}>
        <Text variant="tag" colour={colour}>
          {status}
        </Text>
        {reason && ': '}
        {reason && (
          <Text variant="detail" colour={colour}>
            {reason}
          </Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, marginTop: 2 },
  words: { flex: 1 },
});
