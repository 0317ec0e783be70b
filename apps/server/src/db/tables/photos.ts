import type { Owned } from './columns';

export interface PhotoTables {
  photos: Owned & { remoteKey: string };
}
