import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { usePalette } from '@/hooks/ui/use-palette';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TONES = {
  info: { icon: 'info', colour: 'tint', wash: 'tintWash' },
  caution: { icon: 'alert-triangle', colour: 'caution', wash: 'cautionWash' },
  danger: { icon: 'alert-circle', colour: 'danger', wash: 'dangerWash' },
} as const;

type Props = {
  tone: keyof typeof TONES;
  /** Without one, nothing is drawn. */
  message: string | null | undefined;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function Notice({ tone, message, icon, action, style }: Props): ReactElement | null {
  const palette = usePalette();
  const look = TONES[tone];
  const alert = tone === 'danger' ? message : null;
  useAnnouncement(alert);

  if (!message) return null;
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: palette[look.wash] },
        action && styles.withAction,
        style,
      ]}
    >
      <Icon name={icon ?? look.icon} colour={look.colour} size={18} />
      <View style={styles.body}>
        <Text role={alert ? 'alert' : undefined} variant="callout">
          {message}
        </Text>
        {action && <Button look="strong" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: 12 },
  withAction: { paddingBottom: 4 },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
