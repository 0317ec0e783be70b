import { byQueueOrder, faultOf, t, unreportedCauses } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Toggle } from '../../components/controls/Toggle';
import { reportsFrom } from '../../forms/inspection-draft';
import type { CheckedReading } from '../../forms/reading-draft';
import { useSelected } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { InspectionDraft } from '../../sync/drafts';

interface Props {
  draft: InspectionDraft;
  checked: CheckedReading;
  /** The pressure's unit must be settled before it goes into a report. */
  onDoubt: () => void;
}

/** Opens the defect form, filled in from the reading. Once all that fails is reported, it opens the defect. */
export function DefectToggle({ draft, checked, onDoubt }: Props): ReactElement {
  const navigation = useNavigation();
  const { defects, drafts } = useWorkspace();
  const { positionCode, photoIds, rings } = checked.input;
  const raised = useSelected(defects, () => {
    const reports = reportsFrom(draft.id, checked.input, defects.get()).sort(byQueueOrder);
    return unreportedCauses(checked.grade, reports).length === 0 ? reports[0] : undefined;
  });
  const open = (): void => {
    const { id: inspectionId, vehicleId, fix } = draft;
    const seed = {
      ...faultOf(checked.grade),
      vehicleId,
      inspectionId,
      positionCode,
      photoIds,
      rings: rings ?? [],
      fix,
    };
    const kept = drafts
      .get()
      .find(
        (other) =>
          other.kind === 'defect' &&
          other.inspectionId === inspectionId &&
          other.positionCode === positionCode,
      );
    if (raised) navigation.navigate('DefectDetail', { id: raised.id });
    else if (checked.doubtedUnit) onDoubt();
    else navigation.navigate('DefectForm', { seed, draftId: kept?.id });
  };
  return <Toggle label={t('app.inspection.defect')} isOn={raised !== undefined} onChange={open} />;
}
