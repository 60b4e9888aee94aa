import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useRegion } from '@/hooks/app/use-region';
import { themedStyles } from '@/hooks/ui/use-palette';
import { formatDay } from '@/libs/rules/days';
import { TYPE_LABELS, type ExpenseSummary } from '@/libs/rules/model';
import { formatAmount } from '@/libs/rules/money';
import { countOf } from '@/libs/rules/text';

type Props = {
  testID: string;
  expense: ExpenseSummary;
  baseCurrency: string | undefined;
  status: ReactNode;
  onPress?: () => void;
};

export function ExpenseRow({
  testID,
  expense,
  baseCurrency,
  status,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const region = useRegion();
  const { type, cardId, note, receiptCount, currency } = expense;
  const paidByCard = type === 'rebilled' && cardId !== null ? ' · card' : '';
  const otherCurrency = baseCurrency && currency !== baseCurrency ? ` ${currency}` : '';

  return (
    <Touchable testID={testID} disabled={!onPress} onPress={onPress} style={styles.card}>
      <View style={styles.headline}>
        <Text variant="rowTitle" style={styles.className}>
          {expense.className}
        </Text>
        <Text variant="headline" style={styles.amount}>
          {formatAmount(expense.amountCents, currency, region) + otherCurrency}
        </Text>
      </View>
      {note.trim() !== '' && (
        <Text variant="detail" colour="quietInk" numberOfLines={1}>
          {note}
        </Text>
      )}
      <View style={styles.details}>
        <Text variant="detail" colour="quietInk">
          {formatDay(expense.date, region)}
        </Text>
        <Text variant="tag" colour="quietInk" style={styles.badge}>
          {TYPE_LABELS[type] + paidByCard}
        </Text>
        <View style={styles.receipts}>
          {receiptCount > 0 && <Icon name="paperclip" size={13} />}
          <Text variant="detail" colour="quietInk">
            {countOf(receiptCount, 'receipt')}
          </Text>
        </View>
      </View>
      {status}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 5, marginBottom: 10, padding: 16, borderRadius: 16, backgroundColor: palette.card },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  className: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  amount: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  badge: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: palette.page,
  },
  receipts: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
