/** Who is mailed about a defect, and when. */
import {
  CHASE_MINUTES,
  callsForAlert,
  canSeeDefect,
  groundsVehicle,
  responsibleFor,
  type Defect,
  type Role,
  type User,
} from '@fleet-tyres/shared';
import { partition } from 'es-toolkit';
import { claimChase, criticalClosedSince, defectsToChase, isGrounded } from '../db/queries/defect-alerts';
import { findDefect } from '../db/queries/defects';
import { queueMail } from '../db/queries/mail';
import { membersInRole, membersOf, userOf } from '../db/queries/users';
import type { AlertTopic } from '../db/tables/defects';
import { timeOf, type Backend } from './backend';
import { changeOrganisation, type Change } from './change';

const CHASE_MS = CHASE_MINUTES * 60_000;

const covering = async ({ db, orgId }: Change, role: Role, { depotId }: Defect): Promise<User[]> =>
  responsibleFor((await membersInRole(db, { orgId, role })).map(userOf), role, depotId);

const audienceOf = async (change: Change, defect: Defect): Promise<User[]> => [
  ...(await covering(change, 'maintenance', defect)),
  ...(groundsVehicle(defect) ? await covering(change, 'manager', defect) : []),
];

function tell(
  change: Change,
  people: User[],
  topic: Omit<AlertTopic, 'kind'>,
  actorId?: string,
): Promise<void> {
  const recipients = people.flatMap(({ id, email }) => (id !== actorId && email) || []);
  return queueMail(change.db, change, { kind: 'alert', ...topic }, recipients);
}

/** Whoever raised it, found it again or said that it was worse. */
const reportersOf = ({ events }: Defect): string[] =>
  events
    .filter(({ action, worsened, reaffirmed }) =>
      action === 'amend' ? (worsened ?? reaffirmed) : action === 'raise' || action === 'seen_again',
    )
    .map(({ userId }) => userId);

/** Also tells those whose own critical reports closed while this one kept the vehicle off the road. */
async function tellOfLifting(change: Change, actorId: string, defect: Defect, before: Defect): Promise<void> {
  const { db, orgId } = change;
  const { vehicleId, raisedAt } = before;
  const reporterIds = [before, ...(await criticalClosedSince(db, vehicleId, raisedAt))].flatMap(reportersOf);
  const reporters = (await membersOf(db, orgId)).filter(({ id }) => reporterIds.includes(id)).map(userOf);
  const people = [...(await covering(change, 'manager', before)), ...reporters];
  const [readers, others] = partition(people, (person) => canSeeDefect(person, defect));
  const topic = { defectId: defect.id, liftedFrom: vehicleId };
  await tell(change, readers, topic, actorId);
  await tell(change, others, { ...topic, isWithheld: true }, actorId);
}

/** Queues the mail that a change to a defect calls for. Call it once that is stored. */
export async function alertOnChange(
  change: Change,
  actorId: string,
  defect: Defect,
  before: Defect | undefined,
): Promise<void> {
  if (callsForAlert(defect, before))
    await tell(change, await audienceOf(change, defect), { defectId: defect.id }, actorId);
  if (before && groundsVehicle(before) && !(await isGrounded(change.db, before.vehicleId)))
    await tellOfLifting(change, actorId, defect, before);
}

/** Mails once more about each critical defect that nobody has acknowledged in time. */
export async function chaseOpenDefects(backend: Backend): Promise<void> {
  const due = { until: timeOf(backend.now() - CHASE_MS), latest: timeOf(backend.now() + CHASE_MS) };
  for (const { id, orgId } of await backend.db.read((db) => defectsToChase(db, due))) {
    await changeOrganisation(backend, orgId, async (change) => {
      const defect = (await claimChase(change.db, id)) && (await findDefect(change.db, id));
      if (defect) await tell(change, await audienceOf(change, defect), { defectId: id, isChase: true });
    });
  }
}
