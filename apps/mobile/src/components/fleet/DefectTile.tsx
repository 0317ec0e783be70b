import { TONE_OF, allPhotoIds, formatAge, lastApplied, t, timesSeen } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsDuplicate } from '../../hooks/useDefects';
import { useNow } from '../../hooks/useNow';
import type { LocalDefect } from '../../sync/contract';
import { Card } from '../controls/Card';
import { DeliveryPill, needsTelling } from './Delivery';
import { Column, Row } from '../controls/Layout';
import { Photo } from './Photo';
import { DoNotDrive } from './DoNotDrive';
import { Pill } from '../controls/Pill';
import { Text } from '../controls/Text';

/** Everything that can be said of a defect in a word or two. */
export function DefectPills({ defect }: { defect: LocalDefect }): ReactElement {
  const isDuplicate = useIsDuplicate(defect.id);
  const count = timesSeen(defect);
  return (
    <Row wrap gap={6}>
      <Pill label={t(`severity.${defect.severity}`)} tone={TONE_OF[defect.severity]} isFilled />
      <Pill label={t(`defectStatus.${defect.status}`)} tone={TONE_OF[defect.status]} />
      {count > 1 && <Pill label={t('app.defects.timesSeen', { count })} tone="danger" />}
      <DoNotDrive vehicleId={defect.vehicleId} />
      {defect.automatic && <Pill label={t('automatic')} tone="neutral" />}
      {isDuplicate && <Pill label={t('possibleDuplicate')} tone="neutral" />}
      {defect.delivery !== 'sent' ? (
        <DeliveryPill delivery={defect.delivery} />
      ) : (
        defect.unsentEventIds.length > 0 && (
          <Pill label={t('app.delivery.pending')} tone="caution" icon="time-outline" />
        )
      )}
    </Row>
  );
}

const EVENT_BEHIND = {
  open: 'raise',
  acknowledged: 'acknowledge',
  resolved: 'resolve',
  rejected: 'reject',
} as const;

export function DefectTile({ defect, isNew }: { defect: LocalDefect; isNew?: boolean }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [photoId] = allPhotoIds(defect);
  const action = EVENT_BEHIND[defect.status];
  const who = t('app.defects.by', {
    action: t(`event.${action}`),
    name: lastApplied(defect, action)?.userName ?? '',
  });
  const awaited = defect.pendingPhotoIds.length;
  return (
    <Card onPress={() => navigation.navigate('DefectDetail', { id: defect.id })}>
      <Row gap={12} style={{ alignItems: 'flex-start' }}>
        <Column grow gap={2}>
          <Row wrap gap={0} style={{ columnGap: 8 }}>
            {isNew && <Pill label={t('app.defects.new')} tone="brand" isFilled />}
            <Text variant="heading">{defect.registration}</Text>
            {defect.positionCode && (
              <Text variant="strong" tone="brand">
                {defect.positionCode}
              </Text>
            )}
          </Row>
          <Text numberOfLines={2}>{defect.description || t(`category.${defect.category}`)}</Text>
        </Column>
        {photoId && <Photo id={photoId} size="thumb" isAwaited={defect.pendingPhotoIds.includes(photoId)} />}
      </Row>
      <DefectPills defect={defect} />
      {needsTelling(defect) && (
        <Text variant="label" tone="danger">
          {t('app.delivery.tellWorkshop')}
        </Text>
      )}
      <Text variant="small" tone="neutral">
        {[formatAge(defect.raisedAt, now), who, awaited > 0 && t('photosToArrive', { count: awaited })]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Card>
  );
}
