import { groundsVehicle, seenOf, type Defect, type DefectAction, type Seen } from '@fleet-tyres/shared';

/** "held" waits for another item that is stuck, and "failed" needs the user. */
export type OutboxState = 'waiting' | 'sending' | 'held' | 'failed';

/** What the phone knows of a defect besides its fields. */
export interface LocalFacts {
  /** Where the report itself is. An automatic defect travels with its inspection. */
  delivery: OutboxState | 'sent';
  /** The server's copy, with no unsent work laid over it. */
  confirmed: Defect | null;
  seen: Seen;
  /** Events in `events` that the server has not confirmed. */
  unsentEventIds: readonly string[];
  /** Actions that the server refused. They are not in `events`, and have no effect on what is shown. */
  refusedActions: readonly { outboxId: string; action: DefectAction; reason: string }[];
  /** The vehicles that it marks "Do not drive". Unsent work can add one, and only the server takes one away. */
  groundedVehicleIds: readonly string[];
}

export type LocalDefect = Defect & LocalFacts;

export const vehiclesGroundedBy = (defect: Defect): string[] =>
  groundsVehicle(defect) ? [defect.vehicleId] : [];

export const localDefectOf = (defect: Defect): LocalDefect => ({
  ...defect,
  delivery: 'sent',
  confirmed: defect,
  seen: seenOf(defect),
  unsentEventIds: [],
  refusedActions: [],
  groundedVehicleIds: vehiclesGroundedBy(defect),
});
