import * as z from 'zod/mini';
import {
  boardSchema,
  buttonSchema,
  settingsSchema,
} from '../../domain/schemas';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { Setup } from '../../domain/setup';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

/** One property for each storage key. */
export interface StoredValues extends Setup {
  settings: Settings;
}

export type StorageKey = keyof StoredValues;

export interface DecodedValue<Value> {
  /** The valid part of the stored data. */
  value: Value;
  isIntact: boolean;
}

export const EMPTY_VALUES: StoredValues = {
  buttons: [],
  boards: [],
  settings: DEFAULT_SETTINGS,
};

function decodeRecords<Item extends { id: string }>(
  data: unknown,
  schema: z.ZodMiniType<Item>,
): DecodedValue<Item[]> {
  if (!Array.isArray(data)) {
    return { value: [], isIntact: false };
  }
  // Compiled, it validates thousands of records ten times as fast without a JIT.
  const compiledSchema = z.compile(schema);
  const itemsById = new Map<string, Item>();
  for (const record of data) {
    const { data: item } = compiledSchema.safeParse(record);
    if (item && !itemsById.has(item.id)) {
      itemsById.set(item.id, item);
    }
  }
  return {
    value: [...itemsById.values()],
    isIntact: itemsById.size === data.length,
  };
}

/** An invalid field takes its default without affecting the others, the lock in particular. */
function decodeSettings(data: unknown): DecodedValue<Settings> {
  const fields = z.looseObject({}).parse(data);
  const result = settingsSchema.safeParse({ ...DEFAULT_SETTINGS, ...fields });
  if (result.success) {
    return { value: result.data, isIntact: true };
  }
  result.error.issues.forEach(issue => delete fields[String(issue.path[0])]);
  return {
    value: settingsSchema.parse({ ...DEFAULT_SETTINGS, ...fields }),
    isIntact: false,
  };
}

const DECODERS: {
  [Key in StorageKey]: (data: unknown) => DecodedValue<StoredValues[Key]>;
} = {
  buttons: data => decodeRecords(data, buttonSchema),
  boards: data => decodeRecords(data, boardSchema),
  settings: decodeSettings,
};

export function encodeValue(data: StoredValues[StorageKey]): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Throws when `text` is not JSON of a known format version. */
export function decodeValue<Key extends StorageKey>(
  key: Key,
  text: string,
): DecodedValue<StoredValues[Key]> {
  return DECODERS[key](envelopeSchema.parse(JSON.parse(text)).data);
}
