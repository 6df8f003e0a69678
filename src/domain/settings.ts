export const LANGUAGES = ['en', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SKIN_TONES = [
  'default',
  'light',
  'mediumLight',
  'medium',
  'mediumDark',
  'dark',
] as const;
export type SkinTone = (typeof SKIN_TONES)[number];

export interface NumberRange {
  min: number;
  max: number;
}

export const SPEECH_FACTOR_RANGE: NumberRange = { min: 0.5, max: 2 };
export const HOLD_RANGE_MS: NumberRange = { min: 200, max: 3000 };
export const IGNORE_INTERVAL_RANGE_MS: NumberRange = { min: 300, max: 3000 };
export const SCAN_STEP_RANGE_MS: NumberRange = { min: 500, max: 10_000 };

export const ACTIVATION_MODES = ['contact', 'release', 'hold'] as const;
export const SCAN_MODES = ['off', 'oneSwitch', 'twoSwitches'] as const;
export const COLOR_SCHEMES = ['standard', 'blackYellow', 'blackRed'] as const;

export interface SpeechSettings {
  /** null selects a voice from the language. */
  voiceId: string | null;
  /** BCP 47 tag of `voiceId`; selects a replacement when that voice is not installed. */
  voiceLanguage: string | null;
  rate: number;
  pitch: number;
}

export interface AccessSettings {
  activationMode: (typeof ACTIVATION_MODES)[number];
  holdMs: number;
  ignoreIntervalMs: number;
  finishesSpeakingFirst: boolean;
  vibratesOnPress: boolean;
  scanMode: (typeof SCAN_MODES)[number];
  scanStepMs: number;
  speaksScanPreview: boolean;
  stacksTwoButtons: boolean;
  hasWideGap: boolean;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  keepsHighlight: boolean;
}

export interface LockSettings {
  locked: boolean;
  /** True once this installation has written a passcode to the keychain. */
  hasPasscode: boolean;
  failedTries: number;
  lockoutUntil: string | null;
}

/** The settings that an exported setup carries. */
export interface PortableSettings extends SpeechSettings, AccessSettings {
  startBoardId: string | null;
}

export interface Settings extends PortableSettings, LockSettings {
  language: Language | 'system';
  /** The tone last chosen in the symbol picker. */
  skinTone: SkinTone;
  lastExportAt: string | null;
  /** True from the detection of broken stored data until the carer has been told. */
  hasUnreportedDataLoss: boolean;
}

export const DEFAULT_PORTABLE_SETTINGS: PortableSettings = {
  startBoardId: null,
  voiceId: null,
  voiceLanguage: null,
  rate: 1,
  pitch: 1,
  activationMode: 'contact',
  holdMs: 800,
  ignoreIntervalMs: 300,
  finishesSpeakingFirst: false,
  vibratesOnPress: false,
  scanMode: 'off',
  scanStepMs: 2000,
  speaksScanPreview: false,
  stacksTwoButtons: false,
  hasWideGap: false,
  colorScheme: 'standard',
  keepsHighlight: false,
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_PORTABLE_SETTINGS,
  locked: false,
  hasPasscode: false,
  failedTries: 0,
  lockoutUntil: null,
  language: 'system',
  skinTone: 'default',
  lastExportAt: null,
  hasUnreportedDataLoss: false,
};
