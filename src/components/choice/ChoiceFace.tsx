import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { ButtonDraft } from '../../domain/buttonDraft';
import { type ChoiceLayout, getContentAreas } from '../../domain/choiceLayout';
import { getTextColor, isDarkColor } from '../../domain/color';
import { colors, fonts, radii } from '../../styles/tokens';
import { ChoiceImage } from './ChoiceImage';

export type FaceContent = Pick<ButtonDraft, 'text' | 'bgColor' | 'image'>;

interface ChoiceFaceProps {
  content: FaceContent;
  layout: ChoiceLayout;
  /** `player` is on the dark ground; `thumbnail` is on a light surface. */
  variant: 'player' | 'thumbnail';
}

/** Draws a button's colour, picture and text. The control around it carries the label. */
export const ChoiceFace = memo(function ChoiceFaceView({
  content,
  layout,
  variant,
}: ChoiceFaceProps) {
  const { text, bgColor, image } = content;
  const { imageSize, textSize } = getContentAreas(layout, content);
  const isDark = isDarkColor(bgColor);
  const maxLineCount = Math.floor(textSize.height / layout.lineHeight + 0.01);

  return (
    <View
      testID="choice-face"
      style={[
        styles.face,
        variant === 'player' ? styles.playerFace : styles.thumbnailFace,
        variant === 'player' && isDark && styles.outlinedFace,
        layout.size,
        {
          backgroundColor: bgColor,
          flexDirection: layout.direction,
          gap: layout.gap,
        },
      ]}
    >
      {image && (
        <ChoiceImage
          key={image.path}
          image={image}
          bounds={imageSize}
          isOnDarkColor={isDark}
        />
      )}
      {text !== '' && (
        <View style={[styles.textArea, textSize]}>
          <Text
            // The text is already as large as fits.
            allowFontScaling={false}
            numberOfLines={Math.max(1, maxLineCount)}
            adjustsFontSizeToFit={variant === 'player'}
            textBreakStrategy="simple"
            selectable={false}
            style={[
              styles.text,
              {
                color: getTextColor(bgColor),
                fontSize: layout.fontSize,
                // Android rounds a fixed line height up and would then shrink the text to nothing.
                // The font's own line height is the same.
                lineHeight:
                  variant === 'player' ? undefined : layout.lineHeight,
              },
            ]}
          >
            {text}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
  playerFace: { borderRadius: radii.playerButton },
  outlinedFace: { borderWidth: 2, borderColor: colors.lightOutline },
  thumbnailFace: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.faintOutline,
  },
  textArea: { justifyContent: 'center' },
  text: {
    fontFamily: fonts.bold,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
