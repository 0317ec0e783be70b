import type { Defect, DefectEvent, Repair } from '@fleet-tyres/shared';
import type { Flag, Ids, Json, Owned } from './columns';

/** What a defect shows of its vehicle, depot and holder. */
export type JoinedToDefect =
  'registration' | 'fleetNumber' | 'layoutCode' | 'depotId' | 'depotName' | 'assigneeName';

type Derived = JoinedToDefect | 'reference' | 'severity' | 'pendingPhotoIds' | 'events' | 'withheld';

interface DefectRow extends Omit<Defect, Derived | 'automatic' | 'photoIds' | 'causes' | 'rings' | 'repair'> {
  /** The reference as a search reads it. */
  referenceKey: string;
  automatic: Flag;
  photoIds: Ids;
  causes: Json<Defect['causes']>;
  rings: Json<Defect['rings']>;
  repair: Json<Repair> | null;
  /** The severity as a place in the queue: 0 is critical. */
  priority: number;
  /** When the server received the closing event. */
  closedAt: string | null;
  /** When the alert for a critical defect was queued. Null once it is chased, or is no longer open and critical. */
  chaseFrom: string | null;
  seq: number;
}

type PlainEventField = 'at' | 'originalAt' | 'userId' | 'action' | 'note' | 'revision' | 'inspectionId';

interface EventRow extends Owned, Pick<DefectEvent, PlainEventField> {
  defectId: string;
  ordinal: number;
  photoIds: Ids;
  applied: Flag;
  assigneeId: string | null;
  /** The fields that only some events have. It holds no person's name. */
  details: Json<Partial<DefectEvent>>;
}

export interface AlertTopic {
  kind: 'alert';
  defectId: string;
  /** Nobody has acknowledged the defect since its first alert. */
  isChase?: boolean;
  /** The vehicle whose "Do not drive" was lifted. The defect may have been moved to another. */
  liftedFrom?: string;
  /** The recipient may not see the defect, and hears only of the vehicle. */
  isWithheld?: boolean;
}

export interface DefectTables {
  defects: DefectRow;
  defect_events: EventRow;
  /** A withdrawn photo keeps its row, so that it joins its defect if it arrives after all. */
  awaited_photos: { defectId: string; photoId: string; withdrawn: Flag };
}
