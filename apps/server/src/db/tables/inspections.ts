import type { Inspection, Reading, Treads } from '@fleet-tyres/shared';
import type { Flag, Ids, Json, Owned } from './columns';

interface ReadingRow
  extends Owned, Omit<Reading, 'treadMm' | 'tags' | 'photoIds' | 'rings' | 'removed' | 'reasons'> {
  ordinal: number;
  treadMm: Json<Treads> | null;
  tags: Json<Reading['tags']>;
  photoIds: Ids;
  rings: Json<Reading['rings']>;
  removed: Flag;
  reasons: Json<string[]>;
}

export interface InspectionTables {
  inspections: Owned & Omit<Inspection, 'registration' | 'inspectorName' | 'status' | 'readings'>;
  readings: ReadingRow;
}
