import { z } from 'zod';
import { t } from '../i18n';

/**
 * A list in a request. One entry past the limit is enough to refuse it, so the rest are never read:
 * checking 500,000 entries would stall the server.
 */
export const listSchema = <Item extends z.ZodType>(
  item: Item,
  max: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> =>
  z.preprocess(
    (list: unknown) => (Array.isArray(list) ? list.slice(0, max + 1) : list),
    z.array(item).max(max, t('invalid.tooMany', { max })),
  ) as z.ZodType<z.output<Item>[], z.input<Item>[]>;
