import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/ui/use-palette';

import { RowField, type FieldProps } from './field';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = FieldProps & { value: boolean; onChange: (value: boolean) => void };

const OUT_OF_TAB_ORDER = Platform.select({ web: { inert: true } });

/** The whole row is the switch, since the system's own is smaller than a thumb. */
export function SwitchField({ value, onChange, ...field }: Props): ReactElement {
  const palette = usePalette();
  return (
    <RowField {...field}>
      {({ box, states }) => (
        <Touchable
          role="switch"
          aria-label={field.label}
          aria-checked={value}
          {...states}
          disabled={field.readOnly}
          onPress={() => onChange(!value)}
          style={[box as ViewStyle[], styles.row]}
        >
          <Text style={styles.name}>{field.label}</Text>
          <View aria-hidden {...OUT_OF_TAB_ORDER} style={styles.picture}>
            <Switch value={value} trackColor={{ true: palette.accent, false: palette.outline }} />
          </View>
        </Touchable>
      )}
    </RowField>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'nowrap' },
  name: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
