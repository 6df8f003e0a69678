import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Button } from '../../domain/button';
import { computeThumbnailLayout } from '../../domain/choiceLayout';
import { useServices } from '../../hooks/useServices';
import { getButtonName } from '../../localization/formatting';
import { resolveButton } from '../../services/buttonMedia';
import { cardElevation, colors, radii, spacing } from '../../styles/tokens';
import { ChoiceFace } from '../choice/ChoiceFace';
import { Icon } from '../Icon';
import { Control } from '../Control';

interface ButtonTileProps {
  button: Button;
  side: number;
  onSelect(button: Button): void;
}

export const ButtonTile = memo(function ButtonTileView({
  button,
  side,
  onSelect,
}: ButtonTileProps) {
  const { t } = useTranslation();
  const content = resolveButton(useServices().mediaLibrary, button);
  const layout = computeThumbnailLayout({ width: side, height: side }, [
    content,
  ]);

  return (
    <Control
      label={getButtonName(t, button)}
      accessibilityHint={
        content.recording ? t('buttons.hasRecording') : undefined
      }
      onPress={() => onSelect(button)}
    >
      <ChoiceFace content={content} layout={layout} variant="thumbnail" />
      {content.recording && (
        <View style={styles.recordingBadge}>
          <Icon name="microphone" size={16} color={colors.text} />
        </View>
      )}
    </Control>
  );
});

const styles = StyleSheet.create({
  recordingBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...cardElevation,
  },
});
