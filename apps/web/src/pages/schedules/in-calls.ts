import { LIMITS, type Schedule } from '@fleet-tyres/shared';
import { chunk } from 'es-toolkit';

/** Sends any number of schedules, in as many calls as the limit needs. */
export async function inCalls<Item>(
  items: Item[],
  call: (some: Item[]) => Promise<{ items: Schedule[] }>,
): Promise<Schedule[]> {
  const answers: Schedule[] = [];
  for (const some of chunk(items, LIMITS.schedulesPerCall)) answers.push(...(await call(some)).items);
  return answers;
}
