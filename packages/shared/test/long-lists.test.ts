import { expect, it } from 'vitest';
import { z } from 'zod';
import { CALLS, checked } from '../src';

/** For each list in a JSON schema, its path and a function that puts a list there in an otherwise empty body. */
function listsIn(schema, path = '', place = (value) => value) {
  const inside = [
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((option) => listsIn(option, path, place)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, part]) =>
      listsIn(part, `${path}.${name}`, (value) => place({ [name]: value })),
    ),
    ...(schema.items ? listsIn(schema.items, `${path}[]`, (value) => place([value])) : []),
  ];
  return schema.type === 'array' ? [{ path, place }, ...inside] : inside;
}

const LISTS = Object.entries(CALLS)
  .filter(([, { body }]) => body)
  .flatMap(([name, { body }]) =>
    listsIn(z.toJSONSchema(body, { io: 'input' }), name).map((list) => ({ ...list, body })),
  );

it('finds the lists, also those inside others', () => {
  expect(LISTS.map(({ path }) => path)).toEqual(
    expect.arrayContaining(['addInspection.readings[].tags', 'addSchedules.items']),
  );
});

it.each(LISTS)('refuses 500,000 entries in $path without reading them', ({ body, place }) => {
  const list = Array(2000).fill('cut');
  Object.defineProperty(list, 2000, {
    get: () => expect.unreachable('An entry far past the limit was read'),
  });
  list.length = 500_000;
  expect(() => checked(body, place(list))).toThrow(
    expect.objectContaining({ problem: expect.objectContaining({ status: 422 }) }),
  );
});
