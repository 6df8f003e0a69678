import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface SymbolImageProps {
  svg: string;
  size: number;
}

/** A decorative symbol; the control around it carries the label. */
export function SymbolImage({ svg, size }: SymbolImageProps) {
  return (
    <View aria-hidden>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}
