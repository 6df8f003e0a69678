import { StackActions } from '@react-navigation/native';
import type { SlotTarget, StackParams } from './routes';

/** Returns the action that goes back to the Board editor with `buttonId` in the target slot. */
export function fillSlot({ slotIndex }: SlotTarget, buttonId: string) {
  const params: StackParams['BoardEditor'] = {
    assignment: { slotIndex, buttonId },
  };
  return StackActions.popTo('BoardEditor', params, { merge: true });
}
