import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { HOLDER_SCOPES } from '../../forms/defect-filter';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import { Choices, toggled } from '../controls/Choices';

/** Mine, Unassigned and, where there are several, each depot. */
export function QueueScope({
  scope,
  onChange,
}: {
  scope: string[];
  onChange: (scope: string[]) => void;
}): ReactElement {
  const { depots, me } = useWorkspace();
  const isFitter = useLive(me).user.role === 'maintenance';
  const places = useLive(depots)
    .filter(({ id, active }) => active || scope.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const holders = HOLDER_SCOPES.filter((value) => isFitter || value !== 'mine').map((value) => ({
    value,
    label: t(`workshop.${value}`),
  }));
  return (
    <Choices
      isFilter
      label={t('app.defects.scope')}
      options={[...holders, ...(places.length > 1 ? places : [])]}
      chosen={scope}
      onPress={(value) => onChange(toggled(scope, value))}
    />
  );
}
