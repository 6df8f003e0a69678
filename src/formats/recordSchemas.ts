import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';
import { MAX_ID_LENGTH } from './limits';

export const idSchema = z
  .string()
  .check(z.minLength(1), z.maxLength(MAX_ID_LENGTH));

export const nonNegativeSchema = z.number().check(z.gte(0));

/** Takes any ISO 8601 spelling and gives that of `toISOString`. */
export const timestampSchema = z.pipe(
  z.pipe(
    z.string().check(z.maxLength(MAX_ID_LENGTH)),
    // toJSON returns null for an invalid date.
    z.transform(text => parseISO(text.trim().toUpperCase()).toJSON()),
  ),
  z.string(),
);
