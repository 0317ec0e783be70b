import { expect, it } from 'vitest';
import { splitAddresses, userEditSchema } from '../../src';

it.each([
  'sam@example.com',
  ' Sam@Example.com ',
  'Sam Sample <sam@example.com>',
  '"Sample, Sam" <Sam@example.com>; ',
  '<sam@example.com>',
])('reads the address in %s', (email) =>
  expect(userEditSchema.parse({ email })).toEqual({ email: 'sam@example.com' }),
);

it.each(['Sam Sample', 'Sam <sam>', 'A <a@example.com>, B <b@example.com>'])(
  'refuses %s as one address',
  (email) => expect(userEditSchema.safeParse({ email }).success).toBe(false),
);

it.each([
  'a@example.com b@example.com',
  'Ann Sample <a@example.com>, Bo Sample <b@example.com>',
  '"Sample, Ann" <a@example.com>; Sample, Bo <b@example.com>;',
  'a@example.com, Bo Sample <b@example.com>',
  'a@example.com\nBo <b@example.com>\n',
  'a@example.com <a@example.com>; "b@example.com" <b@example.com>',
  '<a@example.com>,<b@example.com>',
])('finds two addresses in %j', (text) =>
  expect(splitAddresses(text)).toEqual(['a@example.com', 'b@example.com']),
);

it.each([
  [' +44 (0)7700  900123 ', '+44 (0)7700 900123'],
  ['\u202a07700\u2011900123\u202c', '07700-900123'],
  ['(020) 7946.0000', '(020) 7946.0000'],
  [' ', null],
])('keeps the phone number %j as %j', (phone, kept) =>
  expect(userEditSchema.parse({ phone }).phone).toBe(kept),
);

it.each(['ask Sam', '12', '0770;0900', '*21*0770#'])('refuses the phone number %s', (phone) =>
  expect(userEditSchema.safeParse({ phone }).error.issues[0].message).toMatch(/phone number/),
);
