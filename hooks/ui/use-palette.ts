import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { madeOnce } from '@/libs/rules/made-once';

const LIGHT = {
  page: '#FFFFFF',
  card: '#F2F2F7',
  sheet: '#F2F2F7',
  input: '#FFFFFF',
  hairline: '#D1D1D6',
  outline: '#8E8E93',
  ink: '#000000',
  quietInk: '#6E6E73',
  tint: '#0062CC',
  tintWash: '#E5F1FF',
  /** A filled control. In the dark it is deeper than the tint, to carry white text. */
  accent: '#0062CC',
  onAccent: '#FFFFFF',
  badge: '#E3E3EA',
  badgeInk: '#48484D',
  danger: '#D70015',
  dangerWash: '#FFF1F1',
  caution: '#A64B00',
  cautionWash: '#FFF4E0',
  good: '#1F7A36',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export type Palette = typeof LIGHT;
export type Colour = keyof Palette;

export const DARK: Palette = {
  page: '#000000',
  card: '#1C1C1E',
  sheet: '#000000',
  input: '#1C1C1E',
  hairline: '#38383A',
  outline: '#7C7C80',
  ink: '#FFFFFF',
  quietInk: '#AEAEB2',
  tint: '#409CFF',
  tintWash: '#0B2440',
  accent: '#0A6CDB',
  onAccent: '#FFFFFF',
  badge: '#3A3A3E',
  badgeInk: '#E5E5EA',
  danger: '#FF6961',
  dangerWash: '#3A0E0E',
  caution: '#FF9F0A',
  cautionWash: '#2E1D00',
  good: '#30D158',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.6)',
};

export const useDevicePalette = (): Palette => (useColorScheme() === 'dark' ? DARK : LIGHT);

export const PaletteContext = createContext(LIGHT);

export const usePalette = (): Palette => use(PaletteContext);

/** Returns the hook for a style sheet, which is built when a palette first needs it. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const stylesIn = madeOnce((palette: Palette) => StyleSheet.create(build(palette)));
  return function useStyles() {
    return stylesIn(usePalette());
  };
}
