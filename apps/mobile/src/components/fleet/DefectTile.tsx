import {
  TONE_OF,
  allPhotoIds,
  defectSummary,
  formatAge,
  isUnresolved,
  latestNote,
  statusEvent,
  t,
} from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { LocalDefect } from '../../sync/contract';
import { usePalette } from '../../theme';
import { Card } from '../controls/Card';
import { Column, Row } from '../controls/Layout';
import { Text } from '../controls/Text';
import { DefectRemarks, DefectStanding } from './DefectMarks';
import { needsTelling } from './Delivery';
import { Photo } from './Photo';

function Tile({ defect, isNew }: { defect: LocalDefect; isNew?: boolean }): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const now = useNow();
  const [photoId] = allPhotoIds(defect);
  const step = statusEvent(defect);
  const note = latestNote(defect);
  const borderColor = isUnresolved(defect) ? palette[TONE_OF[defect.severity]].shape : palette.line;
  return (
    <Card
      onPress={() => navigation.navigate('DefectDetail', { id: defect.id })}
      style={[styles.card, { borderColor }]}
    >
      <Row gap={12} style={styles.top}>
        <Column grow gap={2}>
          <Row wrap gap={0} style={styles.names}>
            <Text variant="heading">{defect.registration}</Text>
            {defect.fleetNumber && <Text tone="neutral">{defect.fleetNumber}</Text>}
            {defect.positionCode && <Text variant="strong">{defect.positionCode}</Text>}
            {isNew && (
              <Text variant="strong" tone="brand" style={styles.new}>
                {t('app.defects.new')}
              </Text>
            )}
          </Row>
          <Text numberOfLines={2}>{defectSummary(defect)}</Text>
        </Column>
        {photoId && (
          <Photo
            id={photoId}
            size="thumb"
            ring={defect.rings.find((ring) => ring.photoId === photoId)}
            isAwaited={defect.pendingPhotoIds.includes(photoId)}
          />
        )}
      </Row>
      <DefectStanding defect={defect} />
      {needsTelling(defect) && (
        <Text variant="label" tone="danger">
          {t('app.delivery.tellWorkshop')}
        </Text>
      )}
      <Column gap={2}>
        {note && (
          <Text variant="small" numberOfLines={2}>
            {note}
          </Text>
        )}
        <DefectRemarks defect={defect} />
        {step && (
          <Text variant="small" tone="neutral">
            {`${formatAge(step.at, now)} · ${t('workshop.by', { action: t(`event.${step.action}`), name: step.userName })}`}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export const DefectTile = memo(Tile);

const styles = StyleSheet.create({
  card: { borderLeftWidth: 5, paddingLeft: 12 },
  top: { alignItems: 'flex-start' },
  names: { columnGap: 8 },
  new: { marginLeft: 'auto' },
});
