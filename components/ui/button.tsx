import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles, usePalette, type Colour } from '@/hooks/ui/use-palette';

import type { Control } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const INKS = {
  filled: 'onAccent',
  tinted: 'tint',
  destructive: 'danger',
  plain: 'tint',
  strong: 'tint',
} satisfies Record<string, Colour>;

type ButtonProps = {
  label: string;
  /** For a screen reader, where the label alone would not tell it from others. */
  name?: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, look = 'plain', icon, ...props }: ButtonProps): ReactElement {
  const { onPress, disabled, busy, style } = props;
  const styles = useStyles();
  const palette = usePalette();
  const isText = look === 'plain' || look === 'strong';
  const ink = disabled ? 'quietInk' : INKS[look];
  return (
    <Touchable
      aria-label={props.name ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.content, !isText && [styles.block, styles[disabled ? 'off' : look]], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} colour={ink} />}
      <Text variant={look === 'plain' ? 'action' : 'headline'} colour={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'style'> & {
  icon: IconName;
  colour?: Colour;
  size?: number;
};

export function IconButton({
  label,
  icon,
  colour = 'ink',
  ...props
}: IconButtonProps): ReactElement {
  const { onPress, disabled, size = 24, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.content, disabled && styles.faded, style]}
    >
      <Icon name={icon} colour={colour} size={size} />
    </Touchable>
  );
}

type ToolProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'busy' | 'style'> & {
  icon: IconName;
  colour?: Colour;
  /** Makes it a toggle. */
  isOn?: boolean;
};

/** An icon over its name. */
export function ToolButton({
  label,
  icon,
  colour = 'tint',
  isOn,
  ...props
}: ToolProps & Control['states']): ReactElement {
  const { onPress, disabled, busy, style, ...states } = props;
  const styles = useStyles();
  const palette = usePalette();
  const ink = disabled ? 'quietInk' : isOn ? 'onAccent' : colour;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...states}
      {...(isOn !== undefined && { 'aria-pressed': isOn, accessibilityHint: isOn ? 'On' : 'Off' })}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tool, style, isOn && styles.filled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        <Icon name={icon} colour={ink} />
      )}
      <Text variant="caption" colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
  block: { minHeight: 50, borderRadius: 14, paddingHorizontal: 16, paddingVertical: 8 },
  filled: { backgroundColor: palette.accent },
  tinted: { backgroundColor: palette.tintWash },
  destructive: { backgroundColor: palette.input },
  off: { backgroundColor: palette.card },
  tool: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    padding: 6,
    borderRadius: 12,
    maxWidth: '100%',
  },
  faded: { opacity: 0.35 },
}));
