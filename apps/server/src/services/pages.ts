import { compareText, t, type Page } from '@fleet-tyres/shared';
import type { Key, PageRange } from '../db/queries/keyset';
import { invalidField } from './refusals';

export interface PageQuery {
  after?: string;
  limit: number;
}

/** How a list's cursor is made from its last record, and the pattern that each part of it has. */
export interface Ordering<Item> {
  keyOf: (item: Item) => Key;
  parts: RegExp[];
}

export const KEY_PART = { digit: /^\d$/, time: /^[\d:.TZ-]{10,24}$/, id: /^[\da-f-]{36}$/ };

const badCursor = () => invalidField('after', t('server.cursor'));

function keyFrom(cursor: string, patterns: RegExp[]): Key {
  const parts = cursor.split('_');
  if (parts.length !== patterns.length || !parts.every((part, index) => patterns[index]?.test(part)))
    throw badCursor();
  return parts.map((part) => (KEY_PART.digit.test(part) ? Number(part) : part));
}

/** A page that starts after a record, so that it neither slows nor shifts as the list grows. */
export async function pageBy<Item>(
  { keyOf, parts }: Ordering<Item>,
  { after, limit }: PageQuery,
  load: (range: PageRange) => Promise<Item[]>,
): Promise<Page<Item>> {
  const loaded = await load({ after: after ? keyFrom(after, parts) : null, limit: limit + 1 });
  const last = loaded.length > limit ? loaded[limit - 1] : undefined;
  return { items: loaded.slice(0, limit), next: last ? keyOf(last).join('_') : null };
}

/** A page of a short list, sorted here because the two databases order names differently. */
export function pageByName<Item extends { id: string; name: string }>(
  items: Item[],
  { after, limit }: PageQuery,
): Page<Item> {
  if (after && !/^\d{1,9}$/.test(after)) throw badCursor();
  const start = Number(after ?? 0);
  const end = start + limit;
  items.sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()) || compareText(a.id, b.id));
  return { items: items.slice(start, end), next: end < items.length ? String(end) : null };
}
