import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = FieldProps & {
  /** Null while nothing is chosen. */
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
};

/** A field whose value is chosen somewhere else. */
export function ButtonField({ value, onPress, onClear, ...props }: Props): ReactElement {
  const { placeholder = 'Choose', icon = 'chevron-right', ...field } = props;
  const shown = value ?? placeholder;
  return (
    <Field {...field}>
      {({ box, states }) => (
        <View style={styles.row}>
          <Touchable
            aria-label={`${field.label}, ${shown}`}
            {...states}
            disabled={field.readOnly}
            onPress={() => onPress()}
            style={[box as ViewStyle[], styles.row, styles.button]}
          >
            <Text colour={value === null ? 'quietInk' : 'ink'} style={styles.grow}>
              {shown}
            </Text>
            {!field.readOnly && <Icon name={icon} />}
          </Touchable>
          {onClear && value !== null && (
            <IconButton
              label={`Clear ${field.label}`}
              icon="x-circle"
              colour="quietInk"
              size={20}
              onPress={onClear}
            />
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  button: { flex: 1 },
  grow: { flex: 1, minWidth: 0 },
});
