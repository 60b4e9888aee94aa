import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { usePalette, type Colour } from '@/hooks/ui/use-palette';

const variants = StyleSheet.create({
  largeTitle: { fontSize: 34, fontWeight: '700' },
  figure: { fontSize: 22, fontWeight: '700', fontVariant: ['tabular-nums'] },
  headline: { fontSize: 17, fontWeight: '600' },
  action: { fontSize: 17 },
  rowTitle: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16 },
  callout: { fontSize: 15 },
  detail: { fontSize: 13 },
  tag: { fontSize: 13, fontWeight: '600' },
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
      style={[variants[variant], { color }, centred && { textAlign: 'center' }, style]}
    />
  );
}
