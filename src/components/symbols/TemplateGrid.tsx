import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEMPLATES } from '../../domain/symbols/templates';
import { useSymbolScale } from '../../hooks/useSymbolScale';
import { useTemplateCreation } from '../../hooks/useTemplateCreation';
import { cardElevation, colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Control } from '../Control';
import { TemplateFace } from './TemplateFace';

interface TemplateGridProps {
  onCreated(boardId: string): void;
}

const FOUR_COLUMN_MIN_WIDTH = 620;
const IMAGE_SIZE = 48;

export function TemplateGrid({ onCreated }: TemplateGridProps) {
  const { t } = useTranslation();
  const { createBoard, isBusy } = useTemplateCreation(onCreated);
  const scale = useSymbolScale();
  const [width, setWidth] = useState(0);
  const cellStyle =
    width < FOUR_COLUMN_MIN_WIDTH ? styles.halfCell : styles.quarterCell;

  return (
    <View
      style={styles.grid}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {TEMPLATES.map(template => {
        const name = t(`symbols.templates.names.${template.key}`);
        return (
          <Control
            key={template.key}
            label={name}
            disabled={isBusy}
            onPress={() => createBoard(template)}
            style={[styles.card, cellStyle]}
          >
            <View style={styles.faces}>
              {template.buttonKeys.map(buttonKey => (
                <TemplateFace
                  key={buttonKey}
                  buttonKey={buttonKey}
                  imageSize={IMAGE_SIZE * scale}
                  style={styles.face}
                />
              ))}
            </View>
            <AppText variant="caption" isCentered>
              {name}
            </AppText>
          </Control>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfCell: { flexBasis: '40%' },
  quarterCell: { flexBasis: '21%' },
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...cardElevation,
  },
  faces: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  face: { flexBasis: '40%', flexGrow: 1, paddingVertical: 6 },
});
