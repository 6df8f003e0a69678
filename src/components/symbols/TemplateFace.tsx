import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  TEMPLATE_BUTTONS,
  type TemplateButtonKey,
} from '../../domain/symbols/templates';
import templateSvgs from '../../generated/templateSvgs.json';
import { colors, radii } from '../../styles/tokens';
import { SymbolImage } from './SymbolImage';

interface TemplateFaceProps {
  buttonKey: TemplateButtonKey;
  imageSize: number;
  style: StyleProp<ViewStyle>;
}

/** A template button's picture on its colour. It does not need the catalogue. */
export function TemplateFace({
  buttonKey,
  imageSize,
  style,
}: TemplateFaceProps) {
  const backgroundColor = TEMPLATE_BUTTONS[buttonKey].bgColor;
  return (
    <View style={[styles.face, { backgroundColor }, style]}>
      <SymbolImage svg={templateSvgs[buttonKey]} size={imageSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.faintOutline,
    borderRadius: radii.control,
  },
});
