import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { usePalette, type Colour } from '@/hooks/ui/use-palette';

export const variants = StyleSheet.create({
  largeTitle: { fontSize: 34, fontWeight: '700' },
  amount: { fontSize: 36, fontWeight: '700', fontVariant: ['tabular-nums'] },
  figure: { fontSize: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  headline: { fontSize: 17, fontWeight: '600' },
  action: { fontSize: 17 },
  rowTitle: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  callout: { fontSize: 15 },
  detail: { fontSize: 13 },
  tag: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 12, fontWeight: '600' },
  label: { fontSize: 13, fontWeight: '500', textTransform: 'uppercase' },
});

type Props = TextProps & { variant?: keyof typeof variants; colour?: Colour; centred?: boolean };

export function Text({ variant = 'body', colour = 'ink', ...props }: Props): ReactElement {
  const { centred, style, ...rest } = props;
  const color = usePalette()[colour];
  return (
    <NativeText
      // As with the system's own titles, which would otherwise break in mid-word.
      maxFontSizeMultiplier={variant === 'largeTitle' ? 1.5 : undefined}
      {...rest}
      style={[
        variants[variant],
        styles.wrapping,
        { color },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

// In a row, a long word breaks only if its text may be narrower than the word.
const styles = StyleSheet.create({ wrapping: { minWidth: 0, maxWidth: '100%' } });
