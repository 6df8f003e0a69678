import { type ComponentProps, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { MAX_TEXT_LENGTH } from '../../domain/button';
import type { ButtonPlan, Picture } from '../../domain/symbols/buttonPlan';
import type { SymbolCatalog } from '../../domain/symbols/catalog';
import { colors, spacing } from '../../styles/tokens';
import { PictureOptions } from './PictureOptions';
import { usePictureSources } from './usePictureSources';

interface ChoiceCardProps {
  /** From 1. */
  position: number;
  plan: ButtonPlan;
  catalog: SymbolCatalog | null;
  hasInitialFocus: boolean;
  isLast: boolean;
  inputRef: ComponentProps<typeof TextField>['ref'];
  onChangeText(text: string): void;
  onChangePicture(picture: Picture | null): void;
  onSubmit(): void;
  /** Called with 1 when a picture starts loading and with -1 when it has ended. */
  onLoadingChange(change: 1 | -1): void;
  style: StyleProp<ViewStyle>;
}

export function ChoiceCard({
  position,
  plan,
  catalog,
  hasInitialFocus,
  isLast,
  inputRef,
  onChangeText,
  onChangePicture,
  onSubmit,
  onLoadingChange,
  style,
}: ChoiceCardProps) {
  const { t } = useTranslation();
  const { takePhoto, showSourceMenu, isBusy } = usePictureSources(
    plan.text,
    image => onChangePicture({ kind: 'file', image }),
  );
  useEffect(() => {
    if (!isBusy) {
      return undefined;
    }
    onLoadingChange(1);
    return () => onLoadingChange(-1);
  }, [isBusy, onLoadingChange]);
  const label = t('symbols.quickChoice.choice', { position });

  return (
    <Card style={style}>
      <View style={styles.textRow}>
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            label={label}
            isLabelHidden
            placeholder={label}
            value={plan.text}
            onChangeText={onChangeText}
            maxCodePoints={MAX_TEXT_LENGTH}
            autoFocus={hasInitialFocus}
            returnKeyType={isLast ? 'go' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={onSubmit}
          />
        </View>
        <IconButton
          icon="image-search-outline"
          variant="filled"
          label={t('symbols.quickChoice.otherPicture', { position })}
          onPress={showSourceMenu}
        />
      </View>
      <PictureOptions
        label={t('symbols.quickChoice.picture', { position })}
        plan={plan}
        catalog={catalog}
        isImporting={isBusy}
        onSelect={onChangePicture}
        onTakePhoto={takePhoto}
      />
      {plan.savedButton && (
        <AppText variant="hint" color={colors.secondaryText}>
          {t(`symbols.quickChoice.${plan.picture ? 'copied' : 'reused'}`, {
            text: plan.savedButton.text,
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  textRow: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
