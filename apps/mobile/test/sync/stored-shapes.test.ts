import {
  defectInputSchema,
  eventInputSchema,
  inspectionInputSchema,
  scheduleInputSchema,
  vehicleInputSchema,
} from '@fleet-tyres/shared';
import { mapValues } from 'es-toolkit';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { LISTS } from '../../src/sync/lists';
import { CURRENT_FORMAT } from '../../src/sync/store/migrations';
import { USER_RECORD_SCHEMAS } from '../../src/sync/store/user-records';
import { workSchema } from '../../src/sync/store/work-records';

const STORED = {
  ...mapValues(LISTS, ({ schema }) => schema),
  ...USER_RECORD_SCHEMAS,
  work: workSchema,
  'queued defect': defectInputSchema,
  'queued event': eventInputSchema,
  'queued inspection': inspectionInputSchema,
  'queued schedule': scheduleInputSchema,
  'queued vehicle': vehicleInputSchema,
};

/** A JSON Schema as one line for each field. */
function outline(
  { properties, required = [], items, prefixItems, anyOf, oneOf, ...leaf },
  indent = '',
): string {
  const inner = (schema) => outline(schema, indent);
  if (anyOf ?? oneOf) return (anyOf ?? oneOf).map(inner).join(' | ');
  if (prefixItems) return `[${prefixItems.map(inner).join(', ')}]`;
  if (items) return `list of ${inner(items)}`;
  if (!properties) return String(leaf.enum?.join(' / ') ?? leaf.const ?? leaf.type);
  const fields = Object.entries(properties).map(
    ([name, field]) =>
      `${indent}  ${name}${required.includes(name) ? '' : '?'}: ${outline(field, `${indent}  `)}\n`,
  );
  return `{\n${fields.sort().join('')}${indent}}`;
}

// If this fails, a change to a schema has changed what phones store. Once this format is released, add a
// migration in src/sync/store/migrations, which starts a new file here. Until then, run Vitest with -u.
test('what a phone stores changes only with its format', async () => {
  const shapes = Object.entries(STORED).map(
    ([name, schema]) => `${name}: ${outline(z.toJSONSchema(schema, { unrepresentable: 'any' }))}\n`,
  );
  await expect(shapes.join('')).toMatchFileSnapshot(`shapes/format-${CURRENT_FORMAT}.txt`);
});
