import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CARD_PADDING } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { Control } from '../../components/Control';
import {
  getTextColor,
  parseHexColor,
  SWATCHES,
  type SwatchName,
} from '../../domain/color';
import { useColumnWidth } from '../../hooks/useContentWidth';
import { colors, radii, sizes, spacing } from '../../styles/tokens';

const SWATCH_NAMES = Object.keys(SWATCHES) as SwatchName[];
const SWATCH_GAP = 6;

interface ColorCardProps {
  color: string;
  onChange(color: string): void;
}

export function ColorCard({ color, onChange }: ColorCardProps) {
  const { t } = useTranslation();
  /** The hex field's text while it differs from `color`. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const [colorBeforeTyping, setColorBeforeTyping] = useState(color);
  const [isInvalid, setIsInvalid] = useState(false);
  const gridWidth = useColumnWidth() - 2 * CARD_PADDING + SWATCH_GAP;
  const columnCount = gridWidth / 6 >= sizes.target + SWATCH_GAP ? 6 : 4;
  const width = Math.floor(gridWidth / columnCount - SWATCH_GAP);

  function selectSwatch(swatch: string) {
    setTypedText(null);
    setIsInvalid(false);
    onChange(swatch);
  }

  function changeHexText(text: string) {
    // "#123" is a valid step on the way to "#12345", which must not keep that colour.
    const fallbackColor = typedText === null ? color : colorBeforeTyping;
    setColorBeforeTyping(fallbackColor);
    setTypedText(text);
    setIsInvalid(false);
    onChange(parseHexColor(text) ?? fallbackColor);
  }

  function finishHexEntry() {
    if (typedText !== null && parseHexColor(typedText) === null) {
      setIsInvalid(true);
    } else {
      setTypedText(null);
    }
  }

  return (
    <Card>
      <View
        role="radiogroup"
        aria-label={t('buttons.color.label')}
        style={styles.swatches}
      >
        {SWATCH_NAMES.map(name => {
          const swatch = SWATCHES[name];
          const isSelected = swatch === color;
          return (
            <Control
              key={name}
              role="radio"
              label={t(`buttons.color.names.${name}`)}
              aria-checked={isSelected}
              onPress={() => selectSwatch(swatch)}
              style={[
                styles.swatch,
                isSelected && styles.selectedSwatch,
                { width, backgroundColor: swatch },
              ]}
            >
              {isSelected && <Icon name="check" color={getTextColor(swatch)} />}
            </Control>
          );
        })}
      </View>
      <View style={styles.hexRow}>
        <AppText variant="caption" color={colors.secondaryText} aria-hidden>
          {t('buttons.color.other')}
        </AppText>
        <View style={styles.hexField}>
          <TextField
            label={t('buttons.color.other')}
            isLabelHidden
            value={typedText ?? color}
            onChangeText={changeHexText}
            onBlur={finishHexEntry}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
          />
        </View>
      </View>
      {isInvalid && (
        <Notice tone="danger" message={t('buttons.color.invalid')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SWATCH_GAP,
  },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.faintOutline,
    borderRadius: radii.control,
  },
  selectedSwatch: { borderWidth: 3, borderColor: colors.text },
  hexRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  hexField: { flexGrow: 1, flexBasis: 158 },
});
