import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DefectSeed } from '../forms/defect-draft';
import type { DefectFilters } from '../forms/defect-filter';
import type { DueView } from '../hooks/useSchedules';
import type { Draft } from '../sync/drafts';

export type TabRoutes = {
  Today: undefined;
  Vehicles: undefined;
  Defects: DefectFilters | undefined;
  Reports: undefined;
  Account: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  DefectForm: { draftId?: string; seed?: DefectSeed };
  DefectDetail: { id: string; draftId?: string };
  VehicleDetail: { id: string };
  VehicleForm: { id?: string };
  Inspection: { vehicleId: string; scheduleId?: string };
  InspectionRecord: { id: string; isJustSaved?: boolean };
  ScheduleForm: { vehicleId?: string };
  ScheduleList: { view: DueView };
  Outbox: undefined;
  SignInAgain: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

type RouteTo<Name extends keyof Routes> = Name extends unknown ? { name: Name; params: Routes[Name] } : never;

type DraftRoute = RouteTo<'DefectForm' | 'DefectDetail' | 'Inspection'>;

/** The screen on which a draft is resumed. */
export function routeOfDraft(draft: Draft): DraftRoute {
  if (draft.kind === 'defect') return { name: 'DefectForm', params: { draftId: draft.id } };
  if (draft.kind === 'action')
    return { name: 'DefectDetail', params: { id: draft.defectId, draftId: draft.id } };
  return { name: 'Inspection', params: { vehicleId: draft.vehicleId } };
}

/**
 * The forms that the user was in when the app ended, to be stacked above the tabs. An inspection lies under
 * a report that was raised from it. Drafts that the user kept wait on Today.
 */
export const resumedRoutes = (drafts: readonly Draft[]): DraftRoute[] =>
  drafts
    .filter(({ isOpen, isAwaitingPhoto }) => isAwaitingPhoto || isOpen)
    .sort((a, b) => Number(b.kind === 'inspection') - Number(a.kind === 'inspection'))
    .map(routeOfDraft);

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its routes from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can be merged
    interface RootParamList extends Routes {}
  }
}
