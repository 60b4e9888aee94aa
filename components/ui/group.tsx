import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/hooks/ui/use-palette';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Rows on one card, with a hairline between them. */
export function Group({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement | null {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text variant="label" colour="quietInk" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.hairline} />}
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Text colour="quietInk" selectable>
        {value}
      </Text>
    </View>
  );
}

export function ActionRow({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { gap: 6 },
  title: { marginTop: 6, paddingHorizontal: 14 },
  card: { overflow: 'hidden', borderRadius: 14, backgroundColor: palette.input },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: 14, backgroundColor: palette.hairline },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  label: { flexGrow: 1 },
}));
