import * as z from 'zod/mini';
import { parseHexColor } from '../../domain/color';
import { portableSettingsSchema } from '../../domain/schemas';
import { idSchema, nonNegativeSchema, timestampSchema } from '../recordSchemas';

export const BUNDLE_FORMAT_VERSION = 1;

export const bundleSchema = z.object({
  exportedAt: timestampSchema,
  buttons: z.array(z.unknown()),
  boards: z.array(z.unknown()),
  media: z.array(z.unknown()),
  settings: z.nullish(z.partial(portableSettingsSchema)),
});

export const bundleButtonSchema = z.object({
  id: idSchema,
  text: z.string(),
  spokenText: z.nullish(z.string()),
  imageUri: z.nullish(z.string()),
  imageWidth: z.nullish(nonNegativeSchema),
  imageHeight: z.nullish(nonNegativeSchema),
  bgColor: z.pipe(z.pipe(z.string(), z.transform(parseHexColor)), z.string()),
  recordingUri: z.nullish(z.string()),
  recordingMs: z.nullish(nonNegativeSchema),
  nextBoardId: z.nullish(z.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const bundleBoardSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    layout: z.literal([2, 4]),
    mode: z.enum(['free', 'firstThen']),
    slotButtonIds: z.array(z.nullable(z.string())),
    sortIndex: z.number(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .check(z.refine(board => board.slotButtonIds.length === board.layout));

export const bundleMediaSchema = z.object({
  id: idSchema,
  kind: z.enum(['image', 'audio']),
  mime: z.string(),
  base64: z.string(),
});

export type BundleButton = z.infer<typeof bundleButtonSchema>;
