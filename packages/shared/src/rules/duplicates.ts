/** Two reports of one fault. Rejecting one moves all that it says to the other. */
import type { CommonFault, Defect, DefectCause, DefectEvent } from '../types/defect';
import type { EventInput } from '../types/defect-input';
import type { Receipt } from './capture';
import { defectSummary, faultsNamedBy, reportedSeverity, reportedWords } from './causes';
import { newEvent, withEvidence } from './defect-history';
import { referenceKeysIn, searchKey } from './defect-search';
import { derivedId } from './ids';
import { allPhotoIds, byQueueOrder, isUnresolved } from './queue';

/** The defects that this one can be a duplicate of: those on its tyre first, then in queue order. */
export function possibleOriginals<Item extends Defect>(defect: Defect, defects: readonly Item[]): Item[] {
  const isElsewhere = ({ positionCode }: Item): number => Number(positionCode !== defect.positionCode);
  return defects
    .filter((other) => other.id !== defect.id && other.vehicleId === defect.vehicleId && isUnresolved(other))
    .sort((a, b) => isElsewhere(a) - isElsewhere(b) || byQueueOrder(a, b));
}

/** A phone of the first release sends no `duplicateOf` and no `seenEventId`, but offers these words as a reason. */
const FIRST_RELEASE_REASON = /^Duplicate of [\dA-Z]{3}-[\dA-Z]{3}\b/;

export const claimsDuplicate = ({ action, duplicateOf, seenEventId, note }: DefectEvent): boolean =>
  Boolean(duplicateOf) || (action === 'reject' && !seenEventId && FIRST_RELEASE_REASON.test(note ?? ''));

/** The defect that a rejection names: by its id or, from an older client, by a reference in the reason. */
export function originalNamedBy(
  input: EventInput,
  defect: Defect,
  defects: readonly Defect[],
): string | undefined {
  if (input.duplicateOf || input.seenEventId) return input.duplicateOf ?? undefined;
  const keys = referenceKeysIn(input.note ?? '');
  const isNamed = ({ id, vehicleId, reference }: Defect): boolean =>
    id !== defect.id && vehicleId === defect.vehicleId && keys.includes(searchKey(reference));
  return defects.find(isNamed)?.id;
}

function causesBroughtBy(duplicate: Defect, original: Defect): DefectCause[] {
  const { causes, positionCode, raisedAt } = duplicate;
  const text = causes.length > 0 ? reportedWords(duplicate).join('. ') : defectSummary(duplicate);
  const severity = reportedSeverity(duplicate);
  // A report's words never take the place of a cause's measured figures.
  const isMeasured = (named: CommonFault): boolean =>
    [...causes, ...original.causes].some(({ fault }) => fault === named);
  const fault = faultsNamedBy({ ...duplicate, causes: [] }).find((named) => !isMeasured(named));
  const all = [...causes, ...(text ? [{ fault: fault ?? null, severity, text, at: raisedAt }] : [])];
  if (!positionCode || positionCode === original.positionCode) return all;
  // These were reported on another tyre, so they say which, and name no fault of this one.
  return all.map((cause) => ({ ...cause, fault: null, text: `${cause.text} (${positionCode})` }));
}

export function takeInDuplicate(
  original: Defect,
  duplicate: Defect,
  rejection: DefectEvent,
  receipt: Receipt,
): Defect {
  const merged = newEvent(
    {
      id: derivedId(rejection.id, 'merged'),
      at: rejection.originalAt ?? rejection.at,
      action: 'merged',
      revision: original.revision,
      note: defectSummary(duplicate),
      photoIds: allPhotoIds(duplicate),
      relatedDefectId: duplicate.id,
    },
    receipt,
  );
  const { severity, rings } = duplicate;
  return withEvidence(original, merged, {
    severity,
    rings,
    causes: causesBroughtBy(duplicate, original),
    isNews: true,
  });
}
