import { canSeeDefect, raiseDefect, type Defect, type DefectInput } from '@fleet-tyres/shared';
import { defectsAwaiting, findDefect, markWithdrawn } from '../db/queries/defects';
import { Created, readAs, receiptOf, writeAs, type Caller, type Stored } from './change';
import { storeDefect, vehicleForDefect } from './defect-store';
import { forbidden, notFound, owned, refuseForeign } from './refusals';
import { vehicleWithRegistration } from './vehicle-unlisted';

function visibleTo({ user }: Caller, stored: Defect | undefined): Defect {
  const defect = owned(user, stored);
  if (!canSeeDefect(user, defect)) throw notFound();
  return defect;
}

export const addDefect = (caller: Caller, input: DefectInput): Promise<Stored<Defect>> =>
  writeAs(caller, async (change) => {
    const known = await findDefect(change.db, input.id);
    if (known) return visibleTo(caller, known);
    await refuseForeign(change, 'inspections', [input.inspectionId]);
    const vehicleId =
      input.vehicleId ?? (await vehicleWithRegistration(change, input.registration ?? '', caller.user)).id;
    const raised = raiseDefect(input, await vehicleForDefect(change, vehicleId), receiptOf(caller, change));
    return new Created(await storeDefect(caller, change, raised));
  });

export const getDefect = (caller: Caller, id: string): Promise<Defect> =>
  readAs(caller, async ({ db }) => visibleTo(caller, await findDefect(db, id)));

const wasAttachedBy = (userId: string, photoId: string, defect: Defect): boolean =>
  [{ ...defect, userId: defect.raisedBy }, ...defect.events].some(
    (part) => part.userId === userId && part.photoIds.includes(photoId),
  );

/** Stops the wait for a photo that can never come. One that has arrived stays. */
export const withdrawPhoto = (caller: Caller, id: string): Promise<{ id: string }> =>
  writeAs(caller, async (change) => {
    const { user } = caller;
    await refuseForeign(change, 'photos', [id]);
    const waiting = await defectsAwaiting(change.db, change.orgId, id);
    if (waiting.length === 0) return { id };
    if (user.role !== 'manager' && !waiting.some((defect) => wasAttachedBy(user.id, id, defect)))
      throw forbidden();
    await markWithdrawn(
      change.db,
      id,
      waiting.map((defect) => defect.id),
      change.seq,
    );
    return { id };
  });
