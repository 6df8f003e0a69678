import { StyleSheet, View } from 'react-native';
import { type Tone, tones } from '../styles/tokens';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
}

export function IconBadge({ icon, tone = 'primary' }: IconBadgeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Icon name={icon} size={22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 38,
    height: 38,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
