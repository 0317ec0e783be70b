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

export interface ListChanges<Item> {
  items: Item[];
  /** The ids of records that the client must let go. */
  removed: string[];
}

export const listChangesOf = <Item>(
  item: z.ZodType<Item>,
): z.ZodObject<{ items: z.ZodArray<z.ZodType<Item>>; removed: z.ZodArray<z.ZodString> }> =>
  z.object({ items: z.array(item), removed: z.array(z.string()) });

export interface Feed<Item> extends ListChanges<Item> {
  cursor: string;
  hasMore: boolean;
  /** The organisation's change counter when this was read. Of two replies that cross, the higher is the newer. */
  asOf?: number;
  /** The cursor came from before a restore, so this feed starts again from the beginning. */
  reset?: boolean;
}

export const feedOf = <Item>(item: z.ZodType<Item>): z.ZodType<Feed<Item>> =>
  listChangesOf(item).extend({
    cursor: z.string(),
    hasMore: z.boolean(),
    asOf: z.number().optional(),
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
