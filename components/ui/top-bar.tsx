import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, readableWidth } from './screen';
import { Text } from './text';

const TALLEST_PLAIN_LINE = 30;

type Props = { title: string; left?: ReactNode; right?: ReactNode };

/** A title that is too long or too large to stand between the buttons moves below them. */
export function TopBar({ title, left, right }: Props): ReactElement {
  const [isBelow, setBelow] = useState(false);
  const heading = (
    <Text
      role="heading"
      variant="headline"
      centred
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > TALLEST_PLAIN_LINE && setBelow(true)
      }
    >
      {title}
    </Text>
  );
  return (
    <View collapsable={false} style={[readableWidth, styles.bar]}>
      <View style={styles.row}>
        <View style={[styles.side, styles.left]}>{left}</View>
        <View style={styles.middle}>{!isBelow && heading}</View>
        <View style={[styles.side, styles.right]}>{right}</View>
      </View>
      {isBelow && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 44 },
  middle: { flex: 1 },
  side: { minWidth: 52 },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
});
