/** What the server would refuse is refused before it is queued, while the form is still open. */
import { refusal, t } from '@fleet-tyres/shared';
import type { z } from 'zod';

export function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { issues } = result.error;
  const fields = Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
  throw refusal('invalid', issues[0]?.message ?? t('invalid.required'), { fields });
}

export function assertAllowed(isAllowed: boolean): asserts isAllowed {
  if (!isAllowed) throw refusal('forbidden', t('outbox.notAllowed'));
}
