/**
 * What people do to tyres and defects in a random history. Each step takes a scene and three random numbers.
 * `claim` records what the phone then shows as saved. A description or a note is its record's id.
 */
import { SEVERITIES, actionsFor, mayCorrect, possibleOriginals, staysOnVehicle } from '@fleet-tyres/shared';
import { WORN, defectDraft, defectOn } from '../sync/support/samples';

export const pick = (options, choice: number) => options[Math.floor(choice) % options.length];

const FAULTS = [
  { kind: 'wornTread', category: 'tread', severity: 'high', reading: WORN },
  { kind: 'bulge', category: 'damage', severity: 'critical', reading: { tags: ['bulge'] } },
  { kind: 'cut', category: 'damage', severity: 'critical', reading: { tags: ['cut'] } },
  { kind: 'lowPressure', category: 'pressure', severity: 'high', reading: { pressureKpa: 300 } },
];
const VALVE = { kind: 'leakingValve', category: 'valve' };

// Most work is on one tyre, so that people get in each other's way.
const POSITIONS = ['A1-LO', 'A1-LO', 'A1-RO'];

const REPAIRS = [
  undefined,
  { outcome: 'repaired' },
  { outcome: 'repaired', pressureKpa: 300 },
  { outcome: 'replaced' },
  { outcome: 'replaced', treadMm: 14, pressureKpa: 800 },
  { outcome: 'no_fault' },
];

async function report(
  scene,
  a,
  b,
  c,
  { vehicle = scene.vehicleFor(a), fault = pick([...FAULTS, VALVE], b), ...fields } = {},
) {
  const { app, user, claim, yard, oracle } = scene;
  if (!vehicle) return;
  const [id, positionCode, severity] = [yard.newId(), pick(POSITIONS, a / 4), pick(SEVERITIES, c)];
  const { kind, category } = fault;
  const photoIds = await scene.photos(c % 3);
  await app.saveDraft(defectDraft(id, { photoIds }));
  const words = { description: id, fault: kind, category };
  const input = defectOn(vehicle, { id, photoIds, positionCode, severity, ...words, ...fields });
  oracle.found(user, {
    source: 'report',
    id,
    kind,
    severity,
    positionCode,
    registration: vehicle.registration,
  });
  await claim({ kind: 'defect', id, photoIds }, () =>
    Promise.all([app.reportDefect(input), app.reportDefect(input)]),
  );
}

/** Now and then the inspection is left as a draft, which that user's next one finishes. */
async function inspect(scene, a, b, c) {
  const { app, user, claim, yard, oracle, drafts } = scene;
  const vehicle = scene.vehicleFor(a);
  if (!vehicle || user.role === 'maintenance') return;
  const finish = (input, photoIds = []) =>
    claim({ kind: 'inspection', id: input.id, photoIds }, () => app.finishInspection(input));
  const draft = drafts.get(user.id);
  if (drafts.delete(user.id)) return finish(draft);

  const isKept = c % 7 === 0;
  const photoIds = await scene.photos(isKept ? 0 : c % 2);
  const positionCode = pick(POSITIONS, a / 4);
  const faults = [...new Set([pick(FAULTS, b), ...(c % 3 ? [] : [FAULTS[0]])])];
  const readAt = new Date(app.now()).toISOString();
  const reading = Object.assign({ photoIds, readAt }, ...faults.map((fault) => fault.reading));
  const input = yard.inspectionOf(vehicle, { [positionCode]: reading });
  const { registration } = vehicle;
  for (const { kind, severity } of faults)
    oracle.found(user, { source: 'reading', id: input.id, kind, severity, positionCode, registration });
  if (c % 5 === 0)
    await report(scene, a, b, c / 5, {
      vehicle,
      fault: pick([faults[0], VALVE], b / 4),
      inspectionId: input.id,
    });
  if (isKept) drafts.set(user.id, input);
  else await finish(input, photoIds);
}

function correctionOf({ user, vehicleFor }, defect, c) {
  const higher = SEVERITIES.slice(SEVERITIES.indexOf(defect.severity) + 1).map((severity) => ({ severity }));
  const any = [
    ...SEVERITIES.map((severity) => ({ severity })),
    { category: pick(['tread', 'damage', 'valve'], c / 7) },
    { positionCode: defect.positionCode === 'A1-LO' ? 'A1-RO' : 'A1-LO' },
    { vehicleId: staysOnVehicle(defect) ? defect.vehicleId : (vehicleFor(3)?.id ?? defect.vehicleId) },
  ].filter((changes) => Object.entries(changes).some(([field, value]) => defect[field] !== value));
  return pick(mayCorrect(user, defect) ? any : higher, c);
}

function fieldsOf(action, scene, defect, c) {
  const fitters = scene.app.users.get().filter(({ role }) => role === 'maintenance');
  const originals = c % 4 ? possibleOriginals(defect, scene.defects()) : [];
  return {
    resolve: { repair: pick(REPAIRS, c) },
    reject: { duplicateOf: pick(originals, c / 4)?.id },
    amend: { changes: correctionOf(scene, defect, c) },
    assign: { assigneeId: pick([null, ...fitters.map(({ id }) => id)], c) },
    wait: { waitingFor: pick([null, 'parts', 'contractor', 'vehicle'], c) },
  }[action];
}

const ACTION_WEIGHTS = { resolve: 6, reject: 6, reopen: 4, amend: 4 };

async function act(scene, a, b, c) {
  const { app, user, claim, yard, oracle } = scene;
  const defect = pick(scene.defects(), a);
  if (!defect) return;
  const isResolvable = user.role === 'maintenance' && defect.status === 'open';
  const actions = [...new Set([...actionsFor(user, defect), ...(isResolvable ? ['resolve'] : [])])];
  const action = pick(
    actions.flatMap((name) => Array(ACTION_WEIGHTS[name] ?? 1).fill(name)),
    b,
  );
  const id = yard.newId();
  const request = {
    id,
    defectId: defect.id,
    action,
    note: id,
    ...defect.seen,
    ...fieldsOf(action, scene, defect, c),
  };
  if (action === 'amend' && !request.changes) return;
  const photoIds = await scene.photos(c % 2);
  oracle.decided(user, request, defect);
  await claim({ kind: 'event', id, photoIds, defectId: defect.id }, () =>
    app.actOnDefect({ ...request, photoIds }),
  );
}

export const WORK = { report, inspect, act };

/** Gives the yard a second vehicle, fitter and manager. Returns all five people. */
export function staffYard({ backend, organisation, inspector, fitter, manager, addUser }) {
  backend.addVehicle(organisation.id, { registration: 'CD34EFG', layoutCode: '2-2' });
  return [inspector, fitter, manager, addUser('maintenance', 'Mate'), addUser('manager', 'Deputy')];
}

/** What a step sees: the world, and the app of one signed-in user. */
export function sceneOf(world, app) {
  return {
    ...world,
    app,
    user: app.me.get().user,
    /** Three times in four, the first. */
    vehicleFor: (choice) => pick(app.vehicles.get(), choice % 4 === 3 ? 1 + choice / 4 : 0),
    defects: () => app.defects.get().filter(({ automatic, delivery }) => !automatic || delivery === 'sent'),
  };
}
