import { formatAge, t } from '@fleet-tyres/shared';
import { memo, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Text } from '../../components/controls/Text';
import type { DraftEditor } from '../../hooks/useDraft';
import { useNow } from '../../hooks/useNow';
import type { InspectionDraft } from '../../sync/drafts';

/** Longer than any one walk round a vehicle. */
const OLD_AFTER_MS = 2 * 3_600_000;

type Props = Pick<InspectionDraft, 'startedAt' | 'vehicleChange'> &
  Pick<DraftEditor<InspectionDraft>, 'change'>;

/** Says that a draft is old, or that its vehicle was corrected under it. */
export const DraftNews = memo(function DraftNews({ startedAt, vehicleChange, change }: Props): ReactElement {
  const now = useNow();
  return (
    <>
      {vehicleChange && (
        <Callout tone="caution" message={t(`app.inspection.vehicleChanged.${vehicleChange}`)}>
          <Button
            kind="plain"
            label={t('app.dismiss')}
            onPress={() => void change({ vehicleChange: null })}
          />
        </Callout>
      )}
      {now - Date.parse(startedAt) > OLD_AFTER_MS && (
        <Text variant="label" tone="caution">
          {t('app.inspection.oldDraft', { age: formatAge(startedAt, now) })}
        </Text>
      )}
    </>
  );
});
