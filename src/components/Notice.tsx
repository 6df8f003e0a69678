import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, tones } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICONS = {
  primary: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface NoticeProps {
  message: string;
  /** A warning or an error is also announced. */
  tone?: keyof typeof ICONS;
  /** Details or an action, shown under the message. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'primary', children }: NoticeProps) {
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'primary' ? null : message);
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={ICONS[tone]} size={20} color={foreground} />
      <View style={styles.content}>
        <AppText variant="hint">{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: spacing.sm },
});
