import { useId, type ReactElement, type ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { themedStyles } from '@/hooks/ui/use-palette';

import { useErrorTarget } from './form-scroll';
import { Icon } from './icon';
import { Text } from './text';

export type FieldProps = {
  label: string;
  error?: string;
  /** Needs a look, but does not block saving. */
  warning?: string;
  hint?: string;
  readOnly?: boolean;
};

/** What a field gives its control: the box to draw, and the states to announce. */
export type Control = {
  box: (TextStyle | false | undefined)[];
  states: { 'aria-invalid'?: true; 'aria-describedby'?: string; accessibilityHint?: string };
};

type Props = FieldProps & { isLocked?: boolean; children: (control: Control) => ReactNode };

export function Field({
  label,
  error,
  warning,
  hint,
  readOnly,
  isLocked,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const target = useErrorTarget(error !== undefined);
  useAnnouncement(error && `${label}: ${error}`);
  const messageId = useId();
  const message = error ?? warning ?? hint;
  const tone = error ? 'danger' : warning ? 'caution' : 'quietInk';

  return (
    <View ref={target} collapsable={false} style={styles.field}>
      <View style={styles.label}>
        {isLocked && <Icon name="lock" size={12} />}
        <Text variant="label" colour={error ? 'danger' : 'quietInk'} style={styles.labelText}>
          {label}
        </Text>
      </View>
      {children({
        box: [styles.box, readOnly && styles.readOnly, tone !== 'quietInk' && styles[tone]],
        states: {
          ...(error && { 'aria-invalid': true }),
          ...(message && { 'aria-describedby': messageId, accessibilityHint: message }),
        },
      })}
      {message !== undefined && (
        <Text
          id={messageId}
          aria-live={error ? 'polite' : undefined}
          variant="detail"
          colour={tone}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  labelText: { flexShrink: 1 },
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.input,
  },
  readOnly: { backgroundColor: palette.card, borderColor: palette.hairline, borderStyle: 'dashed' },
  danger: { borderColor: palette.danger, backgroundColor: palette.dangerWash },
  caution: { borderColor: palette.caution, backgroundColor: palette.cautionWash },
}));
