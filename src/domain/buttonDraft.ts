import { getSpeechText } from './button';

export interface ImageFile {
  path: string;
  width: number;
  height: number;
}

export interface RecordingFile {
  path: string;
  durationMs: number | null;
}

/** The editable content of a button. Media is in the media directory or, until saved, in the cache. */
export interface ButtonDraft {
  text: string;
  spokenText: string;
  bgColor: string;
  image: ImageFile | null;
  recording: RecordingFile | null;
  nextBoardId: string | null;
}

export function createButtonDraft(text: string, bgColor: string): ButtonDraft {
  return {
    text,
    spokenText: '',
    bgColor,
    image: null,
    recording: null,
    nextBoardId: null,
  };
}

export function hasVisibleContent(draft: ButtonDraft): boolean {
  return draft.text.trim() !== '' || draft.image !== null;
}

export function isSilent(draft: ButtonDraft): boolean {
  return getSpeechText(draft) === '' && draft.recording === null;
}
