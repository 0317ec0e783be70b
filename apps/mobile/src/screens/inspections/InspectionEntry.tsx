import type { Vehicle } from '@fleet-tyres/shared';
import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { WithVehicle } from '../../components/fleet/WithVehicle';
import { askForLocation, readLocation } from '../../device/location';
import { followVehicle, isBehindVehicle } from '../../forms/follow-vehicle';
import { hasEntries, inspectionDraftFor, newInspectionDraft } from '../../forms/inspection-draft';
import { useDraft } from '../../hooks/useDraft';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../providers/workspace';
import type { InspectionDraft } from '../../sync/drafts';
import { LeaveInspection } from './LeaveInspection';
import { OdometerStep } from './OdometerStep';
import { SummaryStep } from './SummaryStep';
import { TyreStep } from './TyreStep';

function Steps({ open, isNew }: { open: () => InspectionDraft; isNew: boolean }): ReactElement {
  const workspace = useWorkspace();
  const editor = useDraft(open);
  const { draft, change } = editor;
  const guard = useLeaveGuard(hasEntries(draft));

  const locate = useEffectEvent(async () => {
    const fix = isNew && (await askForLocation()) === 'granted' ? await readLocation() : null;
    if (fix) await change({ fix });
  });
  const dropIfEmpty = useEffectEvent(() => {
    if (!hasEntries(draft)) workspace.discardDraft(draft.id).catch(() => undefined);
  });
  useEffect(() => {
    void locate();
    return () => dropIfEmpty();
  }, []);

  const vehicle = useRecord(workspace.vehicles, draft.vehicleId);
  const correctedVehicle = vehicle && isBehindVehicle(draft, vehicle) ? vehicle : null;
  useLayoutEffect(() => {
    if (!correctedVehicle) return;
    const context = { settings: workspace.me.get().organisation, newId: () => workspace.newId() };
    void change((latest) => followVehicle(latest, correctedVehicle, context));
  }, [correctedVehicle, change, workspace]);

  const reading = draft.readings[draft.step - 1];
  return (
    <>
      {draft.step === 0 ? (
        <OdometerStep editor={editor} />
      ) : reading ? (
        <TyreStep key={reading.id} editor={editor} reading={reading} />
      ) : (
        <SummaryStep editor={editor} onSubmitted={guard.release} />
      )}
      {guard.isAsking && <LeaveInspection editor={editor} guard={guard} />}
    </>
  );
}

/** One step a screen: the odometer, each tyre in walking order, then the summary. */
export function InspectionEntry({ route }: ScreenProps<'Inspection'>): ReactElement {
  const workspace = useWorkspace();
  const { vehicleId, scheduleId = null } = route.params;
  const [kept] = useState(() => inspectionDraftFor(workspace.drafts.get(), vehicleId));
  if (kept) return <Steps open={() => kept} isNew={false} />;

  const start = (vehicle: Vehicle): InspectionDraft =>
    newInspectionDraft({
      vehicle,
      scheduleId,
      unit: workspace.me.get().organisation.pressureUnit,
      now: workspace.now(),
      newId: () => workspace.newId(),
    });
  return <WithVehicle id={vehicleId}>{(vehicle) => <Steps open={() => start(vehicle)} isNew />}</WithVehicle>;
}
