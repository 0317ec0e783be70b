import { v5 } from 'uuid';

// Part of the stored format: another value would make phones and server derive different ids.
const NAMESPACE = '6f1d0c52-3b7e-4a59-9d44-8a2f6be1c730';

/** An id that the phone and the server each work out alone, and agree on. */
export const derivedId = (...parts: string[]): string => v5(parts.join('/'), NAMESPACE);

// No I, L, O or U, which are misread or misheard.
const SPOKEN_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A short name for a defect that can be read over the phone, such as "7K3-M9Q". */
export function referenceOf(defectId: string): string {
  const bits = Number.parseInt(defectId.slice(0, 8), 16);
  const letters = [27, 22, 17, 12, 7, 2]
    .map((shift) => SPOKEN_ALPHABET.charAt((bits >>> shift) & 31))
    .join('');
  return `${letters.slice(0, 3)}-${letters.slice(3)}`;
}
