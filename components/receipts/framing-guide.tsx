import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/hooks/ui/use-palette';

export function FramingGuide(): ReactElement {
  return <View testID="framing-guide" style={useStyles().guide} />;
}

const useStyles = themedStyles((palette) => ({
  guide: {
    position: 'absolute',
    top: '4%',
    bottom: '4%',
    left: '9%',
    right: '9%',
    borderRadius: 16,
    borderWidth: 2,
    borderColor: palette.ink,
    // Dims everything outside the guide.
    boxShadow: `0 0 0 1000px ${palette.shadow}`,
    pointerEvents: 'none',
  },
}));
