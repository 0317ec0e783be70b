/** What a card and the detail say of a defect. Pills are kept for what needs someone's attention. */
import { TONE_OF, defectRemarks, hasFailedRepair, holderWords, t, waitWords } from '@fleet-tyres/shared';
import { compact } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDuplicate } from '../../hooks/useDefects';
import { useNow } from '../../hooks/useNow';
import type { LocalDefect } from '../../sync/contract';
import { usePalette } from '../../theme';
import { Row } from '../controls/Layout';
import { Pill } from '../controls/Pill';
import { Text } from '../controls/Text';
import { DeliveryPill } from './Delivery';
import { DoNotDrive } from './DoNotDrive';

function Unsent({ defect }: { defect: LocalDefect }): ReactElement | null {
  if (defect.delivery !== 'sent') return <DeliveryPill delivery={defect.delivery} />;
  if (defect.refusedActions.length > 0) return <DeliveryPill delivery="failed" />;
  if (defect.unsentEventIds.length === 0) return null;
  return <Pill label={t('app.delivery.pending')} tone="caution" icon="time-outline" />;
}

function Wait({ defect }: { defect: LocalDefect }): ReactElement | null {
  const wait = waitWords(defect, useNow());
  return wait ? <Pill label={wait} tone="caution" icon="hourglass-outline" /> : null;
}

export function DefectStanding({ defect }: { defect: LocalDefect }): ReactElement {
  return (
    <Row wrap gap={6} style={styles.standing}>
      <Text variant="strong" tone={TONE_OF[defect.severity]}>
        {t(`severity.${defect.severity}`)}
      </Text>
      <Text variant="strong" tone={defect.status === 'resolved' ? 'good' : 'neutral'}>
        {t(`defectStatus.${defect.status}`)}
      </Text>
      <DoNotDrive vehicleId={defect.vehicleId} />
      {defect.waitingFor && <Wait defect={defect} />}
      <Unsent defect={defect} />
    </Row>
  );
}

export function DefectRemarks({ defect }: { defect: LocalDefect }): ReactElement {
  const { quietWords } = usePalette();
  const remarks = defectRemarks(defect, useIsDuplicate(defect.id));
  const failed = hasFailedRepair(defect) && t('workshop.repairFailed');
  return (
    <Row wrap gap={0} style={styles.remarks}>
      {compact([defect.reference, holderWords(defect), failed, ...remarks]).map((words, index) => (
        <Fragment key={words}>
          {index > 0 && <View style={[styles.dot, { backgroundColor: quietWords }]} />}
          <Text variant="label" tone={words === failed ? 'serious' : 'neutral'}>
            {words}
          </Text>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  standing: { columnGap: 10 },
  remarks: { columnGap: 6 },
  dot: { width: 3, height: 3, borderRadius: 2 },
});
