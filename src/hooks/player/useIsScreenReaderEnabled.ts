import { useLayoutEffect, useState } from 'react';
import { useServices } from '../useServices';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useLayoutEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);
  return isEnabled;
}
