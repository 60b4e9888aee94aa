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
  /** Marks a value that the scanner filled in. */
  isRead?: boolean;
  /** Shown under the control and its message. */
  footer?: ReactNode;
};

/** What a field gives its control: the box to draw, and the states to announce. */
export type Control = {
  box: (TextStyle | false | undefined)[];
  states: { 'aria-invalid'?: true; 'aria-describedby'?: string; accessibilityHint?: string };
};

type Tone = 'danger' | 'caution' | 'quietInk';
type Parts = Pick<Control, 'states'> & { tone: Tone; message: ReactNode };

const READ_FROM_RECEIPT = 'Read from the receipt';

function useParts({ label, error, warning, hint, isRead }: FieldProps): Parts {
  const styles = useStyles();
  useAnnouncement(error && `${label}: ${error}`);
  const messageId = useId();
  const words = error ?? warning ?? (isRead ? READ_FROM_RECEIPT : hint);
  const tone = error ? 'danger' : warning ? 'caution' : 'quietInk';
  const isMark = words === READ_FROM_RECEIPT;
  return {
    tone,
    states: {
      ...(error && { 'aria-invalid': true }),
      ...(words && { 'aria-describedby': messageId, accessibilityHint: words }),
    },
    message: words !== undefined && (
      <View style={styles.line}>
        {isMark && <Icon name="maximize" colour="tint" size={12} />}
        <Text
          id={messageId}
          aria-live={error ? 'polite' : undefined}
          variant="detail"
          colour={isMark ? 'tint' : tone}
          style={styles.words}
        >
          {words}
        </Text>
      </View>
    ),
  };
}

type Props = FieldProps & { showsLabel?: boolean; children: (control: Control) => ReactNode };

/** A field that stands alone, under its label. */
export function Field({ children, showsLabel = true, ...field }: Props): ReactElement {
  const styles = useStyles();
  const target = useErrorTarget(field.error !== undefined);
  const { tone, states, message } = useParts(field);
  return (
    <View ref={target} collapsable={false} style={styles.field}>
      {showsLabel && (
        <View style={styles.line}>
          {field.readOnly && <Icon name="lock" size={12} />}
          <Text variant="label" colour={field.error ? 'danger' : 'quietInk'} style={styles.words}>
            {field.label}
          </Text>
        </View>
      )}
      {children({
        box: [styles.box, field.readOnly && styles.readOnly, tone !== 'quietInk' && styles[tone]],
        states,
      })}
      {message}
      {field.footer}
    </View>
  );
}

type RowProps = FieldProps & { children: (control: Control & { label: ReactNode }) => ReactNode };

/** A field that is one row of a `Group`. Its control puts the label at its left. */
export function RowField({ children, ...field }: RowProps): ReactElement {
  const styles = useStyles();
  const target = useErrorTarget(field.error !== undefined);
  const { tone, states, message } = useParts(field);
  const label = (
    <Text colour={field.error ? 'danger' : 'ink'} style={styles.rowLabel}>
      {field.label}
    </Text>
  );
  return (
    <View ref={target} collapsable={false} style={tone !== 'quietInk' && styles[tone]}>
      {children({ box: [styles.row], states, label })}
      {message && <View style={styles.rowMessage}>{message}</View>}
      {field.footer && <View style={styles.rowFooter}>{field.footer}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  words: { flexShrink: 1 },
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.input,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    minHeight: 46,
    paddingHorizontal: 14,
  },
  rowLabel: { flexGrow: 1, paddingVertical: 6 },
  rowMessage: { marginTop: -6, paddingHorizontal: 14, paddingBottom: 8 },
  rowFooter: { marginTop: -6, paddingHorizontal: 14 },
  readOnly: { backgroundColor: palette.card, borderColor: palette.card },
  danger: { borderColor: palette.danger, backgroundColor: palette.dangerWash },
  caution: { borderColor: palette.caution, backgroundColor: palette.cautionWash },
}));
