import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/ui/use-palette';

import { Field, type FieldProps } from './field';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = FieldProps & { name: string; value: boolean; onChange: (value: boolean) => void };

const OUT_OF_TAB_ORDER = Platform.select({ web: { inert: true } });

/** The whole row is the switch, since the system's own is smaller than a thumb. */
export function SwitchField({ name, value, onChange, ...field }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Field {...field}>
      {({ box, states }) => (
        <Touchable
          role="switch"
          aria-label={name}
          aria-checked={value}
          {...states}
          disabled={field.readOnly}
          onPress={() => onChange(!value)}
          style={[box as ViewStyle[], styles.row]}
        >
          <Text style={styles.name}>{name}</Text>
          <View aria-hidden {...OUT_OF_TAB_ORDER} style={styles.picture}>
            <Switch value={value} trackColor={{ true: palette.tint, false: palette.outline }} />
          </View>
        </Touchable>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  name: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
