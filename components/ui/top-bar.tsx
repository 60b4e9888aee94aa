import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, readableWidth } from './screen';
import { Text } from './text';

type Props = { title: string; left?: ReactNode; right?: ReactNode };

/** With large text the title gives way, never a button. */
export function TopBar({ title, left, right }: Props): ReactElement {
  return (
    <View collapsable={false} style={[readableWidth, styles.bar]}>
      <View style={[styles.side, styles.left]}>{left}</View>
      <Text role="heading" variant="headline" centred numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    minHeight: 56,
  },
  title: { flex: 1 },
  side: { minWidth: 60 },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
});
