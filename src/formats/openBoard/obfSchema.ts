import * as z from 'zod/mini';
import { idSchema, nonNegativeSchema, timestampSchema } from '../recordSchemas';

export const OBF_FORMAT = 'open-board-0.1';
export const MANIFEST_PATH = 'manifest.json';

/** Real files omit almost any field, or give it null or another type. */
function createLenientSchema<Schema extends z.ZodMiniType>(schema: Schema) {
  return z.catch(z.optional(schema), undefined);
}

/** Ids, and sometimes labels, are numbers. */
const textSchema = createLenientSchema(
  z.pipe(z.union([z.string(), z.number()]), z.transform(String)),
);

const recordFields = {
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

/** The fields of a Sayso button that the format has no equivalent for. */
const buttonExtensionSchema = z.object({
  ...recordFields,
  imageWidth: nonNegativeSchema,
  imageHeight: nonNegativeSchema,
  recordingMs: z.nullable(nonNegativeSchema),
});

const boardExtensionSchema = z.object({
  ...recordFields,
  mode: z.enum(['free', 'firstThen']),
  sortIndex: z.number(),
});

const buttonSchema = z.object({
  id: textSchema,
  label: textSchema,
  vocalization: textSchema,
  background_color: textSchema,
  image_id: textSchema,
  sound_id: textSchema,
  hidden: z.optional(z.unknown()),
  action: textSchema,
  actions: createLenientSchema(z.array(z.unknown())),
  load_board: createLenientSchema(
    z.object({
      id: textSchema,
      path: textSchema,
      name: textSchema,
      url: textSchema,
      data_url: textSchema,
    }),
  ),
  ext_sayso: createLenientSchema(buttonExtensionSchema),
});

export const obfMediaSchema = z.object({
  id: textSchema,
  data: textSchema,
  path: textSchema,
  url: textSchema,
  data_url: textSchema,
  symbol: z.optional(z.unknown()),
  duration: createLenientSchema(nonNegativeSchema),
});

export const obfBoardSchema = z.object({
  id: textSchema,
  name: textSchema,
  buttons: z.nullish(z.array(z.nullable(buttonSchema))),
  grid: createLenientSchema(z.object({ order: z.array(z.array(textSchema)) })),
  images: createLenientSchema(z.array(z.unknown())),
  sounds: createLenientSchema(z.array(z.unknown())),
  ext_sayso: createLenientSchema(boardExtensionSchema),
  /** Marks the board that only carries the buttons that are on no board. */
  ext_sayso_unplaced_buttons: createLenientSchema(z.boolean()),
});

const pathsByIdSchema = createLenientSchema(z.record(z.string(), textSchema));

export const obfManifestSchema = z.object({
  root: textSchema,
  paths: createLenientSchema(
    z.object({
      boards: pathsByIdSchema,
      images: pathsByIdSchema,
      sounds: pathsByIdSchema,
    }),
  ),
});

export type ObfButton = z.infer<typeof buttonSchema>;
export type ObfBoard = z.infer<typeof obfBoardSchema>;
export type ObfManifest = z.infer<typeof obfManifestSchema>;
export type ButtonExtension = z.infer<typeof buttonExtensionSchema>;
export type BoardExtension = z.infer<typeof boardExtensionSchema>;
