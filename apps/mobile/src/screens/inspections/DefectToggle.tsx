import { faultOf, t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Toggle } from '../../components/Toggle';
import { defectRaisedIn } from '../../forms/inspection-draft';
import type { CheckedReading } from '../../forms/reading-draft';
import { useSelected } from '../../hooks/live';
import { useWorkspace } from '../../providers/workspace';
import type { InspectionDraft } from '../../sync/drafts';

/** Opens the defect form, filled in from the reading. Once the defect is raised, it opens that. */
export function DefectToggle({
  draft,
  checked,
}: {
  draft: InspectionDraft;
  checked: CheckedReading;
}): ReactElement {
  const navigation = useNavigation();
  const { defects } = useWorkspace();
  const { positionCode, photoIds } = checked.input;
  const raised = useSelected(defects, () => defectRaisedIn(draft, positionCode, defects.get()));
  const open = (): void => {
    const { id: inspectionId, vehicleId, fix } = draft;
    const seed = { ...faultOf(checked.grade), vehicleId, inspectionId, positionCode, photoIds, fix };
    if (raised) navigation.navigate('DefectDetail', { id: raised.id });
    else navigation.navigate('DefectForm', { seed });
  };
  return <Toggle label={t('app.inspection.defect')} isOn={raised !== undefined} onChange={open} />;
}
