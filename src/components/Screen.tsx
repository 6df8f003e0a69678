import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { colors, sizes, spacing } from '../styles/tokens';
import { ActionRow } from './ActionRow';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps {
  title: string;
  /** Given on stack screens. A screen without it is a tab, above the tab bar. */
  onBack?(): void;
  /** Icon buttons at the end of the title row. */
  tools?: ReactNode;
  /** The main buttons: at the bottom, or in the title row of a wide window. */
  secondaryAction?: ReactNode;
  primaryAction?: ReactNode;
  /** Why the primary action is disabled. */
  actionHint?: string | null;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  tools,
  secondaryAction,
  primaryAction,
  actionHint,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isTab = onBack === undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const hint = actionHint && (
    <AppText variant="hint" color={colors.secondaryText} isCentered={!isWide}>
      {actionHint}
    </AppText>
  );

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.title}>
          <AppText
            variant={isTab ? 'tabTitle' : 'screenTitle'}
            role="heading"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {isWide && hint}
        </View>
        {tools}
        {isWide && secondaryAction}
        {isWide && primaryAction}
      </View>
      <View style={styles.content}>{children}</View>
      {!isWide && primaryAction && (
        <KeyboardStickyView
          enabled={!isTab}
          offset={{ opened: bottomInset }}
          style={styles.footer}
        >
          {hint}
          <ActionRow>
            {secondaryAction}
            {primaryAction}
          </ActionRow>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    minHeight: sizes.primaryTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.ground,
  },
});
