import { StyleSheet, Text, View } from 'react-native';
import type { Rect } from '../../domain/geometry';
import { playerColors } from '../../styles/playerTokens';
import { fonts } from '../../styles/tokens';
import { getRectStyle } from './rectStyle';

const FONT_SIZE_RATIO = 0.66;

interface StepCaptionTextProps {
  text: string;
  rect: Rect;
}

/** Not a screen reader stop: the button below it has the caption as its hint. */
export function StepCaptionText({ text, rect }: StepCaptionTextProps) {
  return (
    <View style={[styles.caption, getRectStyle(rect)]}>
      <Text
        accessible={false}
        importantForAccessibility="no"
        allowFontScaling={false}
        numberOfLines={1}
        selectable={false}
        style={[styles.text, { fontSize: rect.height * FONT_SIZE_RATIO }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center', pointerEvents: 'none' },
  text: {
    fontFamily: fonts.semiBold,
    color: playerColors.caption,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
