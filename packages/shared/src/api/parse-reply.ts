/** Reads a reply from a server that may be a release ahead, and so use words that this client lacks. */
import { uniqBy } from 'es-toolkit';
import type { z } from 'zod';

/**
 * An unknown word becomes whichever of these its field allows. They err towards a fault that stays visible,
 * and towards the fewest rights.
 */
const SUBSTITUTES = ['other', 'note', 'critical', 'open', 'fail', 'inspector', 'rigid', 'kPa', 'synced'];

type Path = readonly PropertyKey[];
type Holder = Record<PropertyKey, unknown>;

const valueAt = (root: unknown, path: Path): unknown =>
  path.reduce((value, key) => (value as Holder | null | undefined)?.[key], root);

/**
 * Undefined if the body is not of the schema's shape. Unknown fields are dropped. An unknown word with no
 * substitute is left out, and so is the smallest part around it that cannot do without it. Changes `body`.
 */
export function parseReply<Reply>(schema: z.ZodType<Reply>, body: unknown): Reply | undefined {
  const blanked = new Map<unknown, Set<PropertyKey>>();

  /** Tries null, then no field at all, then the same for the part around it, as the schema refuses each. */
  function leaveOut(path: Path): boolean {
    const key = path.at(-1);
    if (key === undefined) return false;
    const holder = valueAt(body, path.slice(0, -1)) as Holder | null | undefined;
    // An earlier step took the part around it.
    if (!holder) return true;
    blanked.set(holder, (blanked.get(holder) ?? new Set<PropertyKey>()).add(key));
    if (Array.isArray(holder) || holder[key] === null) return Reflect.deleteProperty(holder, key);
    if (holder[key] === undefined) return leaveOut(path.slice(0, -1));
    holder[key] = null;
    return true;
  }

  function mend(issue: z.core.$ZodIssue): boolean {
    const { path } = issue;
    const [key = '', value] = [path.at(-1), valueAt(body, path)];
    const holder = valueAt(body, path.slice(0, -1));
    if (issue.code === 'unrecognized_keys')
      return issue.keys.every((unknownKey) => Reflect.deleteProperty(value as Holder, unknownKey));
    if (!holder || blanked.get(holder)?.has(key)) return leaveOut(path);
    if (issue.code !== 'invalid_value' || typeof value !== 'string') return false;
    const substitute = !Array.isArray(holder) && SUBSTITUTES.find((word) => issue.values.includes(word));
    return substitute ? Reflect.set(holder, key, substitute) : leaveOut(path);
  }

  for (;;) {
    const result = schema.safeParse(body);
    if (result.success) return result.data;
    if (!uniqBy(result.error.issues, ({ path }) => path.join('.')).every(mend)) return undefined;
    // Lists close their gaps only now, so that the paths of one round all stay true.
    for (const holder of blanked.keys()) {
      if (Array.isArray(holder)) holder.splice(0, Infinity, ...Object.values<unknown>(holder));
    }
  }
}
