/** Forms that are not sent yet. Each has the id of the record that it will become. */
import type { Category, DefectAction, Position, PressureUnit, Severity, Tag } from '@fleet-tyres/shared';

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
}

interface DraftBase {
  id: string;
  /** Set while the camera is open, so that a photo can be recovered if Android ends the app. */
  isAwaitingPhoto: boolean;
}

export interface DefectDraft extends DraftBase {
  kind: 'defect';
  vehicleId: string | null;
  inspectionId: string | null;
  positionCode: string | null;
  category: Category | null;
  severity: Severity | null;
  description: string;
  photoIds: string[];
  fix: Fix | null;
}

export interface ActionDraft extends DraftBase {
  kind: 'action';
  defectId: string;
  action: DefectAction;
  /** The defect's revision when the form was opened. */
  revision: number;
  note: string;
  photoIds: string[];
}

/** One tyre as it was typed. */
export interface ReadingDraft {
  id: string;
  position: Position;
  treads: [string, string, string];
  pressure: string;
  /** The unit that `pressure` was typed in, which the unit switch never changes. */
  pressureUnit: PressureUnit;
  /** The inspector has confirmed a pressure that looked like another unit. */
  isPressureConfirmed: boolean;
  tags: Tag[];
  photoIds: string[];
  removed: boolean;
  removedTread: string;
}

export interface InspectionDraft extends DraftBase {
  kind: 'inspection';
  vehicleId: string;
  registration: string;
  layoutCode: string;
  scheduleId: string | null;
  startedAt: string;
  odometer: string;
  /** The inspector has confirmed an odometer below the previous one. */
  isOdometerConfirmed: boolean;
  fix: Fix | null;
  unit: PressureUnit;
  isSameTread: boolean;
  /** 0 is the odometer, then one step for each reading, then the summary. */
  step: number;
  /** In walking order. */
  readings: ReadingDraft[];
}

export type Draft = DefectDraft | ActionDraft | InspectionDraft;
