import { type ReactElement, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { SvgXml } from 'react-native-svg';
import type { Size } from '../../domain/geometry';
import { toDrawableSvg } from '../../domain/svg/svgMarkup';
import { useServices } from '../../hooks/useServices';

interface SvgFileProps {
  path: string;
  size: Size;
  fallback: ReactElement;
}

/** Draws an SVG file. A failed read goes to the enclosing error boundary. */
export function SvgFile({ path, size, fallback }: SvgFileProps) {
  const { fileSystem } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [xml, setXml] = useState<string | null>(null);

  useEffect(() => {
    fileSystem
      .readBytes(path)
      .then(bytes => setXml(toDrawableSvg(new TextDecoder().decode(bytes))))
      .catch(showBoundary);
  }, [fileSystem, path, showBoundary]);

  return <SvgXml xml={xml} {...size} fallback={fallback} />;
}
