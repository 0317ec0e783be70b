/** Finds a person's name, address or phone number in what their colleagues typed. */
import type { User } from '@fleet-tyres/shared';
import { compact, deburr, escapeRegExp, uniq } from 'es-toolkit';

/** Turkish pairs its two i's differently, and phones curl an apostrophe. */
const ALIKE = ['iIıİ', "'’"];

/** Fewer digits could as well be a pressure or an odometer. */
const SHORTEST_NUMBER = 8;

interface Mention {
  /** Matches the words whole, in any letter case, with or without their accents. */
  pattern: RegExp;
  /** For SQL's LIKE on lower-cased text. It only narrows the rows, so it may match more. */
  like: string;
}

function spellingsOf(letter: string): string {
  if (letter === ' ') return '\\s+';
  const alike = ALIKE.find((letters) => letters.includes(letter)) ?? '';
  const spellings = uniq([
    letter,
    letter.toUpperCase(),
    letter.normalize('NFD'),
    deburr(letter) || letter,
    ...alike,
  ]);
  return spellings.map(escapeRegExp).join('|');
}

export function mentionOf(words: string): Mention {
  const letters = [...words.normalize()];
  // Capturing in a lookahead stops backtracking, which would double the work with every letter.
  const whole = letters.map((letter, index) => `(?=(${spellingsOf(letter)}))(?:\\${index + 1})`).join('');
  // The databases agree on the case of plain letters only.
  const plain = letters.map((letter) => (/^[a-hj-z\d]$/i.test(letter) ? letter.toLowerCase() : '%')).join('');
  return {
    pattern: new RegExp(`(?<![\\p{L}\\p{N}])${whole}(?![\\p{L}\\p{N}])`, 'giu'),
    like: `%${plain}%`.replace(/%+/g, '%'),
  };
}

/** Matches the digits however they are grouped. */
function mentionOfNumber(phone: string): Mention | null {
  const digits = phone.match(/\d/g) ?? [];
  if (digits.length < SHORTEST_NUMBER) return null;
  return {
    pattern: new RegExp(`(?<!\\d)\\+?${digits.join('[\\s().-]*')}(?!\\d)`, 'g'),
    like: `%${digits.join('%')}%`,
  };
}

/** One word may be more than a name, as in "Mark on the sidewall", and the text is a safety record. */
export const mentionsInRecords = ({
  name,
  email,
  phone,
}: Pick<User, 'name' | 'email' | 'phone'>): Mention[] =>
  compact([
    email && mentionOf(email),
    name.includes(' ') && mentionOf(name),
    phone && mentionOfNumber(phone),
  ]);
