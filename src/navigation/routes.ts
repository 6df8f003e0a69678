import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Boards: undefined;
  Buttons: undefined;
  Settings: undefined;
};

/** The board slot that a picked or new button goes into. */
export interface SlotTarget {
  slotIndex: number;
  /** The background colour that a new button starts with. */
  suggestedColor: string;
}

export type StackParams = {
  Tabs: undefined;
  BoardEditor: {
    boardId?: string;
    /** Set by the picker and the Button editor on their return. */
    assignment?: { slotIndex: number; buttonId: string };
  };
  ButtonPicker: { target: SlotTarget };
  ButtonEditor: {
    buttonId?: string;
    initialText?: string;
    target?: SlotTarget;
  };
  Player: { boardId: string };
  QuickChoice: undefined;
  Templates: undefined;
  VoiceSettings: undefined;
  TouchSettings: undefined;
  ScanningSettings: undefined;
  DisplaySettings: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
