import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Board } from '../domain/board';
import type { ButtonDraft } from '../domain/buttonDraft';
import { resolveButton } from '../services/buttonMedia';
import { useAppSelector } from '../store/hooks';
import { selectSlotButtons } from '../store/selectors';
import { useServices } from './useServices';

/** Returns each slot's button with resolved media paths, or null for an empty slot. */
export function useSlotContents(
  slotButtonIds: Board['slotButtonIds'],
): (ButtonDraft | null)[] {
  const { mediaLibrary } = useServices();
  const buttons = useAppSelector(
    state => selectSlotButtons(state, slotButtonIds),
    shallowEqual,
  );
  return useMemo(
    () => buttons.map(button => button && resolveButton(mediaLibrary, button)),
    [buttons, mediaLibrary],
  );
}
