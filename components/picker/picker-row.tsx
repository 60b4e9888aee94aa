import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useRegion } from '@/hooks/app/use-region';
import { themedStyles } from '@/hooks/ui/use-palette';
import { glAccountOf } from '@/libs/rules/gl-values';
import type { ListValue } from '@/libs/rules/lists';
import { formatDecimal, type Region } from '@/libs/rules/region';

type Props = {
  value: ListValue;
  showsCode: boolean;
  isPicked: boolean;
  isRecent: boolean;
  onPress: () => void;
};

function detailOf({ code, expenseClass }: ListValue, showsCode: boolean, region: Region): string {
  if (!expenseClass) return showsCode ? code : '';
  const { glMask, kind, rate, requiresReceipt } = expenseClass;
  return [
    glAccountOf(glMask, {}),
    kind !== 'monetary' && rate && `Rate ${formatDecimal(rate, region)}`,
    requiresReceipt && 'Needs a receipt',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PickerRow({ value, showsCode, isPicked, isRecent, onPress }: Props): ReactElement {
  const styles = useStyles();
  const detail = detailOf(value, showsCode, useRegion());
  return (
    <Touchable testID="picker-row" onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant={isPicked ? 'rowTitle' : 'body'}>{value.label}</Text>
        {detail !== '' && (
          <Text variant="detail" colour="quietInk">
            {detail}
          </Text>
        )}
      </View>
      {isRecent && !isPicked && (
        <View role="img" aria-label="recent">
          <Icon name="clock" size={16} />
        </View>
      )}
      {isPicked && (
        <View role="img" aria-label="picked">
          <Icon name="check" colour="tint" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    marginBottom: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 12,
    backgroundColor: palette.input,
  },
  words: { flex: 1, gap: 2 },
}));
