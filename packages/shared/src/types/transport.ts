import { z } from 'zod';
import { t } from '../i18n';
import { LIMITS } from '../limits';
import { idSchema } from './common';

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).nullish(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const idParamsSchema = z.object({ id: idSchema });
export const okSchema = z.object({ ok: z.literal(true) });

const cursorSchema = z.string().max(300);
const limitSchema = z.coerce
  .number<number>(t('invalid.pageSize'))
  .int(t('invalid.pageSize'))
  .min(1, t('invalid.pageSize'))
  .max(LIMITS.pageSize, t('invalid.pageSize'));

export const feedQuerySchema = z.object({
  since: cursorSchema.optional(),
  limit: limitSchema.default(LIMITS.pageSize),
});

export const pageQuerySchema = z.object({
  after: cursorSchema.optional(),
  limit: limitSchema.default(LIMITS.pageSize),
});

export interface Feed<Item> {
  items: Item[];
  removed: string[];
  cursor: string;
  hasMore: boolean;
  /** The cursor came from before a restore, so this feed starts again from the beginning. */
  reset?: boolean;
}

export const feedOf = <Item>(item: z.ZodType<Item>): z.ZodType<Feed<Item>> =>
  z.object({
    items: z.array(item),
    removed: z.array(z.string()),
    cursor: z.string(),
    hasMore: z.boolean(),
    reset: z.boolean().optional(),
  });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const pageOf = <Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

/** A query value such as `high, Critical`. */
export const commaListOf = <Value extends string>(
  value: z.ZodType<Value, Value>,
): z.ZodType<Value[], string> =>
  z
    .string()
    .transform(
      (list) =>
        list
          .toLowerCase()
          .split(/[\s,]+/)
          .filter(Boolean) as Value[],
    )
    .pipe(z.array(value));
