/** Every size and range that the phone, the portal and the server agree on. */
export const LIMITS = {
  jsonBytes: 1024 * 1024,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  photoEdgePx: 1600,
  photoQuality: 0.7,
  photosPerDefect: 4,
  photosPerReading: 2,
  importBytes: 5 * 1024 * 1024,
  importRows: 20_000,
  importUnpackedBytes: 50 * 1024 * 1024,
  pageSize: 500,
  schedulesPerCall: 1000,
  repeatDays: 730,
  recipients: 50,
  nameLength: 100,
  noteLength: 500,
  repairNoteMinLength: 5,
  treadMm: 30,
  pressureKpa: 1200,
  odometerKm: 9_999_999,
  readingsPerInspection: 36,
  /** How long closed defects and schedules stay in the feeds and on a phone. */
  closedRecordDays: 30,
  /** How long a phone keeps its user's photos after sending them, in case the server is restored. */
  sentPhotoDays: 7,
  /** The most that one user's sent and downloaded photos take up on a phone. */
  sparePhotoBytes: 100 * 1024 * 1024,
  /** A request is given up after this long with no progress. */
  stallMs: 20_000,
} as const;
