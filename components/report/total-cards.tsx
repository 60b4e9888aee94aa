import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { themedStyles } from '@/hooks/ui/use-palette';
import { useRegion } from '@/hooks/app/use-region';
import { formatAmount, type Totals } from '@/libs/rules/money';

type Props = Totals & { currency: string; testIdPrefix?: string };

export function TotalCards({ testIdPrefix = '', ...report }: Props): ReactElement {
  const region = useRegion();
  const styles = useStyles();
  const totals = [
    { label: 'Total Expenses', testID: 'total-expenses', cents: report.totalCents, colour: 'ink' },
    { label: 'Amount Due You', testID: 'amount-due-you', cents: report.dueCents, colour: 'tint' },
  ] as const;
  return (
    <View style={styles.cards}>
      {totals.map(({ label, testID, cents, colour }) => (
        <View key={testID} accessible style={styles.card}>
          <Text variant="tag" colour="quietInk">
            {label}
          </Text>
          <View style={styles.figure}>
            <Text
              testID={testIdPrefix + testID}
              variant="figure"
              colour={colour}
              maxFontSizeMultiplier={1.6}
            >
              {formatAmount(cents, report.currency, region)}
            </Text>
            <Text variant="detail" colour="quietInk">
              {report.currency}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // The cards stack when their figures no longer fit side by side.
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  card: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    gap: 4,
    padding: 12,
    borderRadius: 16,
    backgroundColor: palette.card,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
}));
