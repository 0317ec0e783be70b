import {
  eventByline,
  eventLines,
  eventWarnings,
  formatTime,
  t,
  type DefectEvent,
  type Tone,
} from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Heading } from '../../components/controls/Card';
import { Icon, type IconName } from '../../components/controls/Icon';
import { Column, Row } from '../../components/controls/Layout';
import { PhotoStrip } from '../../components/fleet/PhotoStrip';
import { Pill } from '../../components/controls/Pill';
import { Text } from '../../components/controls/Text';
import { useMe } from '../../hooks/useLive';
import type { LocalDefect } from '../../sync/contract';
import { usePalette } from '../../theme';

const LOOK: Record<DefectEvent['action'], [IconName, Tone]> = {
  raise: ['flag', 'brand'],
  seen_again: ['eye', 'serious'],
  acknowledge: ['hand-right', 'caution'],
  resolve: ['checkmark-circle', 'good'],
  reopen: ['refresh-circle', 'brand'],
  reject: ['close-circle', 'neutral'],
  merged: ['git-merge', 'serious'],
  assign: ['person', 'brand'],
  wait: ['hourglass', 'caution'],
  amend: ['create', 'brand'],
  note: ['chatbubble', 'neutral'],
};

function Step({ event, defect }: { event: DefectEvent; defect: LocalDefect }): ReactElement {
  const palette = usePalette();
  const [icon, tone] = LOOK[event.action];
  const { pressureUnit } = useMe().organisation;
  const warnings = eventWarnings(event);
  return (
    <Row role="listitem" gap={12} style={styles.step}>
      <Column gap={4} style={styles.rail}>
        <Icon name={icon} color={palette[event.applied ? tone : 'neutral'].ink} />
        {event !== defect.events.at(-1) && <View style={[styles.line, { backgroundColor: palette.line }]} />}
      </Column>
      <Column grow gap={4} style={styles.words}>
        <Text variant="strong">{eventByline(event)}</Text>
        <Row wrap>
          <Text variant="small" tone="neutral">
            {formatTime(event.at)}
          </Text>
          {defect.unsentEventIds.includes(event.id) && (
            <Pill label={t('app.delivery.pending')} tone="caution" icon="time-outline" />
          )}
        </Row>
        {eventLines(event, pressureUnit).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        {warnings.length > 0 && (
          <Text variant="label" tone="caution">
            {warnings.join('\n')}
          </Text>
        )}
        <PhotoStrip ids={event.photoIds} awaitedIds={defect.pendingPhotoIds} rings={defect.rings} />
      </Column>
    </Row>
  );
}

export function DefectHistory({ defect }: { defect: LocalDefect }): ReactElement {
  return (
    <Card>
      <Heading>{t('app.defects.detail.history')}</Heading>
      <Column role="list" gap={4} aria-label={t('app.defects.detail.history')}>
        {defect.events.map((event) => (
          <Step key={event.id} event={event} defect={defect} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  words: { paddingBottom: 12 },
});
