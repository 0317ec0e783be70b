import { positionLabel, t } from '@fleet-tyres/shared';
import { memo, type ReactElement } from 'react';
import { Card } from '../../components/controls/Card';
import { Labelled } from '../../components/controls/Labelled';
import { TyreDiagram } from '../../components/fleet/TyreDiagram';

interface Props {
  /** Null for a vehicle that is not listed, whose layout nobody knows. */
  layoutCode: string | null;
  chosen: string | null;
  onChange: (change: { positionCode: string | null }) => unknown;
}

export const TyreChoice = memo(function TyreChoice({ layoutCode, chosen, onChange }: Props): ReactElement {
  const hint = layoutCode
    ? chosen && positionLabel(chosen, layoutCode)
    : t('app.defectForm.unlistedTyreHint');
  return (
    <Labelled label={t('app.defectForm.tyre')} hint={hint ?? undefined}>
      {layoutCode && (
        <Card>
          <TyreDiagram
            layoutCode={layoutCode}
            chosen={chosen}
            onPress={(code) => onChange({ positionCode: code === chosen ? null : code })}
          />
        </Card>
      )}
    </Labelled>
  );
});
