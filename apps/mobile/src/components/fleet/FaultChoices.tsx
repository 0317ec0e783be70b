import { COMMON_FAULTS, t, type CommonFault } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Choices } from '../controls/Choices';

const OPTIONS = COMMON_FAULTS.map((value) => ({ value, label: t(`fault.${value}`) }));

interface Props {
  label?: string;
  chosen?: CommonFault | null;
  error?: string;
  onPress: (fault: CommonFault) => void;
}

export function FaultChoices({ label = t('app.defectForm.fault'), chosen, ...props }: Props): ReactElement {
  return <Choices {...props} isGrid label={label} options={OPTIONS} chosen={chosen} />;
}
