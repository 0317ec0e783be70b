/** E-mail addresses as they are copied out of a mail program: `Sam Sample <sam@example.com>`. */
import { z } from 'zod';
import { t } from '../i18n';
import { emailSchema } from './common';

export const pastedEmailSchema = z
  .string(t('invalid.email'))
  .overwrite((pasted) => /^[^<>]*<([^<>]*)>[\s,;]*$/.exec(pasted)?.[1] ?? pasted)
  .pipe(emailSchema);

/** A name, which may hold commas or be the address over again, and the address in its brackets. */
const NAMED = /(^|[\s,;])(?:"[^"\n]*"[ \t]*|[^\s<>,;]+[ \t]*|[^\n<>;@]*)<([^<>]*)>/g;

/** The entries of a pasted list, without their names. What is no address stays, so that it can be refused. */
export const splitAddresses = (text: string): string[] =>
  text
    .replace(NAMED, ' $2 ')
    .split(/[\s,;]+/)
    .filter(Boolean);
