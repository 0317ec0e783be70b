import type { Defect, DefectEvent } from '@fleet-tyres/shared';
import type { Flag, Ids, Owned } from './columns';

type DerivedForDefect = 'reference' | 'registration' | 'pendingPhotoIds' | 'events';

interface DefectRow extends Omit<Defect, DerivedForDefect | 'automatic' | 'photoIds' | 'severity'> {
  automatic: Flag;
  photoIds: Ids;
  /** The severity as a place in the queue: 0 is critical. */
  priority: number;
  /** When the server received the closing event. */
  closedAt: string | null;
  seq: number;
}

interface EventRow extends Owned, Omit<DefectEvent, 'userName' | 'photoIds' | 'applied'> {
  defectId: string;
  ordinal: number;
  photoIds: Ids;
  applied: Flag;
}

export type AlertTopic = { kind: 'alert'; defectId: string };

export interface DefectTables {
  defects: DefectRow;
  defect_events: EventRow;
  awaited_photos: { defectId: string; photoId: string };
}
