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

/** The screen on which a draft is resumed. */
export function routeOfDraft(draft: Draft): RouteTo<'DefectForm' | 'DefectDetail' | 'Inspection'> {
  if (draft.kind === 'defect') return { name: 'DefectForm', params: { draftId: draft.id } };
  if (draft.kind === 'action')
    return { name: 'DefectDetail', params: { id: draft.defectId, draftId: draft.id } };
  return { name: 'Inspection', params: { vehicleId: draft.vehicleId } };
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its routes from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can be merged
    interface RootParamList extends Routes {}
  }
}
