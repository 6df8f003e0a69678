import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastType } from '../hooks/useToast';
import { colors, radii, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

function renderToast(icon: IconName, backgroundColor: string, text?: string) {
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <Icon name={icon} color={colors.onPrimary} />
      <AppText variant="label" color={colors.onPrimary} style={styles.message}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: ({ text1, isVisible }) =>
    isVisible && renderToast('check-circle', colors.playerGround, text1),
  error: ({ text1, isVisible }) =>
    isVisible && renderToast('alert-circle', colors.danger, text1),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: sizes.maxDialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flexShrink: 1 },
});
