/** What the API must do, however the server is run. Call these inside a Vitest file. */
import { describe } from 'vitest';
import { automaticDefects } from './automatic-defects';
import { defects } from './defects';
import { deletion } from './deletion';
import { feeds } from './feeds';
import type { Target } from './fleet';
import { inspections } from './inspections';
import { lifecycle } from './lifecycle';
import { organisations } from './organisations';
import { people } from './people';
import { photos } from './photos';
import { repeats } from './repeats';
import { reports } from './reports';
import { roles } from './roles';
import { schedules } from './schedules';
import { signingIn } from './signing-in';
import { vehicles } from './vehicles';

export { describeAgeing } from './ageing';

const TOPICS = {
  'signing in': signingIn,
  roles,
  organisations,
  people,
  repeats,
  feeds,
  vehicles,
  defects,
  lifecycle,
  photos,
  inspections,
  'automatic defects': automaticDefects,
  schedules,
  reports,
  deletion,
};

/** `target` is first called inside a test, so a `beforeAll` may start the backend. It runs on the real clock. */
export function describeContract(target: () => Target, topics = Object.keys(TOPICS)): void {
  for (const name of topics) describe(name, { timeout: 30_000 }, () => TOPICS[name](target));
}
