/** Who is mailed about a defect, and when. */
import {
  CHASE_MINUTES,
  callsForAlert,
  groundsVehicle,
  responsibleFor,
  type Defect,
  type Role,
  type User,
} from '@fleet-tyres/shared';
import { claimChase, defectsToChase, isGrounded, reportersOfClosed } from '../db/queries/defect-alerts';
import { findDefect } from '../db/queries/defects';
import { queueMail } from '../db/queries/mail';
import { findUser, membersInRole, userOf } from '../db/queries/users';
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

/** Its reporter, and those whose own critical reports closed while it kept the vehicle off the road. */
async function reportersWaitingOn(
  { db }: Change,
  { raisedBy, raisedAt, vehicleId }: Defect,
): Promise<User[]> {
  const reporters = [];
  for (const id of new Set([raisedBy, ...(await reportersOfClosed(db, vehicleId, raisedAt))])) {
    const row = await findUser(db, 'id', id);
    if (row && !row.removed) reporters.push(userOf(row));
  }
  return reporters;
}

/** Queues the mail that a change to a defect calls for. Call it once that is stored. */
export async function alertOnChange(
  change: Change,
  actorId: string,
  defect: Defect,
  before: Defect | undefined,
): Promise<void> {
  const defectId = defect.id;
  if (callsForAlert(defect, before))
    await tell(change, await audienceOf(change, defect), { defectId }, actorId);
  if (before && groundsVehicle(before) && !(await isGrounded(change.db, before.vehicleId))) {
    const people = [
      ...(await covering(change, 'manager', before)),
      ...(await reportersWaitingOn(change, before)),
    ];
    await tell(change, people, { defectId, liftedFrom: before.vehicleId }, actorId);
  }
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
