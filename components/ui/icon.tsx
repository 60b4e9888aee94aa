import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { usePalette, type Colour } from '@/hooks/ui/use-palette';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; colour?: Colour; size?: number };

/** Decoration: the words beside it, or its button's name, carry the meaning. */
export function Icon({ name, colour = 'quietInk', size = 20 }: Props): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
