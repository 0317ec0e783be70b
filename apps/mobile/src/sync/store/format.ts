/**
 * Each stored value names its own format, and is migrated in memory when it is read. An upgrade therefore
 * needs no write, so neither a kill nor full storage can leave it half done.
 */
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { CURRENT_FORMAT, MIGRATIONS } from './migrations';

export interface StoredShape<Value> {
  /** The name that migrations know it by. */
  name: string;
  schema: z.ZodType<Value>;
  /** A cheaper check that changes nothing, for a value that is in the current format. */
  quickCheck?: (value: unknown) => value is Value;
}

export type Decoded<Value> =
  | { kind: 'value'; value: Value; wasMigrated: boolean }
  | { kind: 'corrupt' }
  /** A later release wrote it, and will read it again. */
  | { kind: 'newer' };

const envelopeSchema = z.object({ format: z.int().min(2), value: z.unknown() });

export const encode = (value: unknown): string => JSON.stringify({ format: CURRENT_FORMAT, value });

export function decode<Value>(
  text: string,
  { name, schema, quickCheck }: StoredShape<Value>,
): Decoded<Value> {
  const [, decoded] = attempt((): Decoded<Value> => {
    const json: unknown = JSON.parse(text);
    // Format 1 stored the bare value.
    const { format, value } = envelopeSchema.safeParse(json).data ?? { format: 1, value: json };
    if (format > CURRENT_FORMAT) return { kind: 'newer' };
    const wasMigrated = format < CURRENT_FORMAT;
    if (!wasMigrated && quickCheck?.(value)) return { kind: 'value', value, wasMigrated };
    const steps = MIGRATIONS.slice(format - 1).flatMap((migration) => migration[name] ?? []);
    const migrated = steps.reduce((old, step) => step(old as never), value);
    return { kind: 'value', value: schema.parse(migrated), wasMigrated };
  });
  return decoded ?? { kind: 'corrupt' };
}
