import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Control } from '../components/Control';
import { useIsShort } from '../hooks/useIsShort';
import { colors, radii, spacing } from '../styles/tokens';

const TABS = [
  { name: 'Boards', icon: 'view-grid', labelKey: 'boards.title' },
  { name: 'Buttons', icon: 'gesture-tap-button', labelKey: 'buttons.title' },
  { name: 'Settings', icon: 'cog', labelKey: 'settings.title' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const isShort = useIsShort();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {TABS.map(({ name, icon, labelKey }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? colors.primaryText : colors.secondaryText;
        return (
          <Control
            key={name}
            // iOS has no tab trait, and would read a tab as plain text.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            testID="tab"
            label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isShort && styles.inlineTab]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={icon} color={color} />
            </View>
            <AppText variant="chip" color={color} maxFontSizeMultiplier={1.4}>
              {t(labelKey)}
            </AppText>
          </Control>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  inlineTab: { flexDirection: 'row', gap: spacing.sm },
  pill: {
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
});
