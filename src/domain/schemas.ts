import * as z from 'zod/mini';
import { type Board, MAX_BOARD_NAME_LENGTH } from './board';
import { type Button, MAX_SPOKEN_TEXT_LENGTH, MAX_TEXT_LENGTH } from './button';
import {
  ACTIVATION_MODES,
  COLOR_SCHEMES,
  HOLD_RANGE_MS,
  IGNORE_INTERVAL_RANGE_MS,
  LANGUAGES,
  type NumberRange,
  type PortableSettings,
  SCAN_MODES,
  SCAN_STEP_RANGE_MS,
  type Settings,
  SKIN_TONES,
  SPEECH_FACTOR_RANGE,
} from './settings';
import { isWithinLength } from './text';

function createTextSchema(maxCodePoints: number) {
  return z
    .string()
    .check(z.refine(text => isWithinLength(text, maxCodePoints)));
}

function createRangeSchema({ min, max }: NumberRange) {
  return z.number().check(z.gte(min), z.lte(max));
}

const fileNameSchema = z.string().check(z.regex(/^[\w-]+\.\w+$/));

export const buttonSchema = z.object({
  id: z.string(),
  text: createTextSchema(MAX_TEXT_LENGTH),
  spokenText: createTextSchema(MAX_SPOKEN_TEXT_LENGTH),
  imageUri: z.nullable(fileNameSchema),
  imageWidth: z.number(),
  imageHeight: z.number(),
  bgColor: z.string().check(z.regex(/^#[0-9A-F]{6}$/)),
  recordingUri: z.nullable(fileNameSchema),
  recordingMs: z.nullable(z.number()),
  nextBoardId: z.nullable(z.string()),
  createdAt: z.string(),
  updatedAt: z.string(),
}) satisfies z.ZodMiniType<Button>;

export const boardSchema = z
  .object({
    id: z.string(),
    name: createTextSchema(MAX_BOARD_NAME_LENGTH),
    layout: z.literal([2, 4]),
    mode: z.enum(['free', 'firstThen']),
    slotButtonIds: z.array(z.nullable(z.string())),
    sortIndex: z.number(),
    createdAt: z.string(),
    updatedAt: z.string(),
  })
  .check(
    z.refine(board => board.slotButtonIds.length === board.layout),
  ) satisfies z.ZodMiniType<Board>;

export const portableSettingsSchema = z.object({
  startBoardId: z.nullable(z.string()),
  voiceId: z.nullable(z.string()),
  voiceLanguage: z.nullable(z.string()),
  rate: createRangeSchema(SPEECH_FACTOR_RANGE),
  pitch: createRangeSchema(SPEECH_FACTOR_RANGE),
  activationMode: z.enum(ACTIVATION_MODES),
  holdMs: createRangeSchema(HOLD_RANGE_MS),
  ignoreIntervalMs: createRangeSchema(IGNORE_INTERVAL_RANGE_MS),
  finishesSpeakingFirst: z.boolean(),
  vibratesOnPress: z.boolean(),
  scanMode: z.enum(SCAN_MODES),
  scanStepMs: createRangeSchema(SCAN_STEP_RANGE_MS),
  speaksScanPreview: z.boolean(),
  stacksTwoButtons: z.boolean(),
  hasWideGap: z.boolean(),
  colorScheme: z.enum(COLOR_SCHEMES),
  keepsHighlight: z.boolean(),
}) satisfies z.ZodMiniType<PortableSettings>;

export const settingsSchema = z.extend(portableSettingsSchema, {
  locked: z.boolean(),
  hasPasscode: z.boolean(),
  failedTries: z.int().check(z.gte(0)),
  lockoutUntil: z.nullable(z.iso.datetime()),
  language: z.enum([...LANGUAGES, 'system']),
  skinTone: z.enum(SKIN_TONES),
  lastExportAt: z.nullable(z.iso.datetime()),
  hasUnreportedDataLoss: z.boolean(),
}) satisfies z.ZodMiniType<Settings>;
