import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ReceiptPhoto } from '@/components/receipts/receipt-photo';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useRegion } from '@/hooks/app/use-region';
import { useFileImage } from '@/hooks/receipts/use-receipt-image';
import { themedStyles } from '@/hooks/ui/use-palette';
import { formatDay, isDay } from '@/libs/rules/days';
import { kindOf, type ExpenseType } from '@/libs/rules/model';
import { countOf } from '@/libs/rules/text';

const TYPE_ICONS: Record<ExpenseType, IconName> = {
  regular: 'shopping-bag',
  companyCard: 'credit-card',
  rebilled: 'briefcase',
  mileage: 'navigation',
  perDiem: 'sun',
};

type Props = PropsWithChildren<{
  testID: string;
  type: ExpenseType;
  firstFile?: string | null;
  /** What tells this expense from the others, best first. */
  facts: string[];
  amount: string;
  date: string;
  badge: string | null;
  receiptCount: number;
  onPress?: () => void;
}>;

/** The card of an expense, finished or not. Its children are lines about its state. */
export function RowCard({
  testID,
  type,
  firstFile,
  facts,
  amount,
  date,
  badge,
  receiptCount,
  onPress,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const region = useRegion();
  const [title, ...details] = facts;
  return (
    <Touchable testID={testID} disabled={!onPress} onPress={onPress} style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <Icon name={TYPE_ICONS[type]} colour="tint" />
        {firstFile && <FirstPage fileName={firstFile} />}
      </View>
      <View style={styles.body}>
        <View style={styles.headline}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="headline" style={styles.amount}>
            {amount}
          </Text>
        </View>
        {details.length > 0 && (
          <Text variant="detail" colour="quietInk">
            {details.join(' · ')}
          </Text>
        )}
        <View style={styles.details}>
          {isDay(date) && (
            <Text variant="detail" colour="quietInk">
              {formatDay(date, region)}
            </Text>
          )}
          {badge && (
            <Text variant="caption" colour="badgeInk" style={styles.badge}>
              {badge}
            </Text>
          )}
          {/* No one expects a receipt for a distance or a day. */}
          {(receiptCount > 0 || kindOf(type) === 'monetary') && (
            <Text variant="detail" colour="quietInk">
              {receiptCount > 0 ? countOf(receiptCount, 'receipt') : 'No receipt'}
            </Text>
          )}
        </View>
        {children}
      </View>
    </Touchable>
  );
}

function FirstPage({ fileName }: { fileName: string }): ReactElement | null {
  const image = useFileImage(fileName);
  return typeof image === 'object' ? <ReceiptPhoto uri={image.uri} fit="cover" /> : null;
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    gap: 12,
    marginBottom: 8,
    padding: 12,
    borderRadius: 16,
    backgroundColor: palette.card,
  },
  picture: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: palette.tintWash,
  },
  body: { flex: 1, gap: 3 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  title: { flexGrow: 1, flexBasis: 130 },
  amount: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 3,
  },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 7,
    backgroundColor: palette.badge,
  },
}));
