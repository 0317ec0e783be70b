import {
  applyEvent,
  canSeeDefect,
  isUrgent,
  raiseDefect,
  roleMayTake,
  type Defect,
  type DefectFilter,
  type DefectInput,
  type EventInput,
  type Page,
} from '@fleet-tyres/shared';
import { pageOfQueue, queueKeyOf } from '../db/queries/defect-lists';
import { findDefect, saveDefect } from '../db/queries/defects';
import { alertWorkshop } from './alerts';
import { Created, readAs, receiptOf, writeAs, type Caller, type Stored } from './change';
import { KEY_PART, pageBy, type PageQuery } from './pages';
import { forbidden, notFound, owned, refuseForeign, requireStored } from './refusals';
import { refreshTyres } from './tyre-states';
import { vehicleOfCapture } from './vehicle-archive';

const QUEUE_ORDER = { keyOf: queueKeyOf, parts: [KEY_PART.digit, KEY_PART.time, KEY_PART.id] };

export const addDefect = (caller: Caller, input: DefectInput): Promise<Stored<Defect>> =>
  writeAs(caller, async (change) => {
    const known = await findDefect(change.db, input.id);
    if (known) return owned(change, known);
    await refuseForeign(change, 'inspections', [input.inspectionId]);
    await refuseForeign(change, 'photos', input.photoIds);
    const vehicle = await vehicleOfCapture(change, input.vehicleId);
    const raised = raiseDefect(input, vehicle, receiptOf(caller, change));
    const defect = await saveDefect(change.db, raised, undefined, change);
    if (isUrgent(defect)) await alertWorkshop(change, defect.id, vehicle.depotId);
    return new Created(defect);
  });

/** A note is taken even from someone who can no longer see the defect: it closed while they were offline. */
export const addDefectEvent = (caller: Caller, id: string, input: EventInput): Promise<Stored<Defect>> =>
  writeAs(caller, async (change) => {
    const before = owned(change, await findDefect(change.db, id));
    if (!roleMayTake(caller.user.role, input.action)) throw forbidden();
    const after = applyEvent(before, input, receiptOf(caller, change));
    if (after === before) return before;
    await refuseForeign(change, 'defect_events', [input.id]);
    await refuseForeign(change, 'photos', input.photoIds);
    const defect = await saveDefect(change.db, after, before, change);
    if (defect.positionCode && defect.resolvedAt !== before.resolvedAt)
      await refreshTyres(change, defect.vehicleId);
    return new Created(defect);
  });

export const getDefect = (caller: Caller, id: string): Promise<Defect> =>
  readAs(caller, async (scope) => {
    const defect = owned(scope, await findDefect(scope.db, id));
    if (!canSeeDefect(caller.user, defect)) throw notFound();
    return defect;
  });

export const searchDefects = (caller: Caller, query: DefectFilter & PageQuery): Promise<Page<Defect>> =>
  readAs(caller, async (scope) => {
    await requireStored(scope, 'vehicles', [query.vehicleId]);
    await requireStored(scope, 'depots', [query.depotId]);
    await refuseForeign(scope, 'users', [query.reportedBy]);
    return pageBy(QUEUE_ORDER, query, (range) => pageOfQueue(scope.db, caller.user, query, range));
  });
