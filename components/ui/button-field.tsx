import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from './button';
import { RowField, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = FieldProps & {
  /** Null while nothing is chosen. */
  value: string | null;
  placeholder?: string;
  onPress: () => void;
  onClear?: () => void;
};

/** A row whose value is chosen somewhere else. */
export function ButtonField({
  value,
  onPress,
  onClear,
  placeholder = 'Choose',
  ...field
}: Props): ReactElement {
  const shown = value ?? placeholder;
  const mayClear = onClear && value !== null;
  return (
    <RowField {...field}>
      {({ box, states, label }) => (
        <View style={styles.line}>
          <Touchable
            aria-label={`${field.label}, ${shown}`}
            {...states}
            disabled={field.readOnly}
            onPress={() => onPress()}
            style={[box as ViewStyle[], styles.button, mayClear && styles.beforeClear]}
          >
            {label}
            <View style={[styles.line, styles.value]}>
              <Text
                colour={value === null || field.readOnly ? 'quietInk' : 'tint'}
                style={styles.words}
              >
                {shown}
              </Text>
              {!field.readOnly && !mayClear && <Icon name="chevron-right" size={18} />}
            </View>
          </Touchable>
          {mayClear && (
            <IconButton
              label={`Clear ${field.label}`}
              icon="x-circle"
              colour="quietInk"
              size={18}
              onPress={onClear}
            />
          )}
        </View>
      )}
    </RowField>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, alignContent: 'center' },
  beforeClear: { paddingRight: 0 },
  value: { maxWidth: '100%', gap: 2, paddingVertical: 6 },
  words: { flexShrink: 1 },
});
