/** Finding a defect by what someone reads out or types. */
import type { Defect } from '../types/defect';
import { registrationKey } from './registration';

/** Ignores case and separators, and reads O as 0, and I and L as 1. */
export const searchKey = (text: string): string =>
  registrationKey(text).replaceAll('O', '0').replace(/[IL]/g, '1');

/** The keys of whatever looks like a reference in some text. */
export const referenceKeysIn = (text: string): string[] =>
  (text.match(/\b[\dA-Z]{3}-?[\dA-Z]{3}\b/gi) ?? []).map(searchKey);

type Named = Pick<Defect, 'reference' | 'registration' | 'fleetNumber'>;

export const namesOf = ({ reference, registration, fleetNumber }: Named): (string | null)[] => [
  reference,
  registration,
  fleetNumber,
];

/** How well the best of some names matches a search key. */
export function matchOf(names: readonly (string | null)[], key: string): 'exact' | 'partial' | null {
  const keys = names.flatMap((name) => (name ? searchKey(name) : []));
  if (keys.includes(key)) return 'exact';
  return keys.some((each) => each.includes(key)) ? 'partial' : null;
}

/** Those whose reference, registration or fleet number matches. Exact matches lead, and the order is otherwise kept. */
export function matchDefects<Item extends Named>(defects: readonly Item[], text: string): Item[] {
  const key = searchKey(text);
  if (!key) return [...defects];
  const found = { exact: [] as Item[], partial: [] as Item[] };
  for (const defect of defects) {
    const match = matchOf(namesOf(defect), key);
    if (match) found[match].push(defect);
  }
  return [...found.exact, ...found.partial];
}
