import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const WIDEST_SINGLE_COLUMN = 600;

/** Lays fields out in one column, or in two on a wide screen. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const width = useWindowDimensions().width > WIDEST_SINGLE_COLUMN ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={[styles.cell, { width }]}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -8 },
  cell: { paddingHorizontal: 8, gap: 12 },
});
