import { formatAge, t } from '@fleet-tyres/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Card } from '../../components/controls/Card';
import { DELIVERY_LOOK, useAwaitsSignIn } from '../../components/fleet/Delivery';
import { Photo } from '../../components/fleet/Photo';
import { Column, Row } from '../../components/controls/Layout';
import { Pill } from '../../components/controls/Pill';
import { Question } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { useAttempt } from '../../hooks/useAttempt';
import { useWorkspace } from '../../providers/workspace';
import type { OutboxEntry } from '../../sync/contract';

function nextTry(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return seconds < 60
    ? t('app.outbox.nextTrySeconds', { count: seconds })
    : t('app.outbox.nextTryMinutes', { count: Math.round(seconds / 60) });
}

const progressOf = ({ savedAt, attempts, nextTryAt, progress }: OutboxEntry, now: number): string =>
  [
    t('app.outbox.saved', { age: formatAge(savedAt, now) }),
    attempts > 0 && t('app.outbox.attempts', { count: attempts }),
    nextTryAt !== null && nextTry(nextTryAt - now),
    progress !== null && t('app.outbox.progress', { percent: Math.round(progress * 100) }),
  ]
    .filter(Boolean)
    .join(' · ');

export function OutboxCard({ entry, now }: { entry: OutboxEntry; now: number }): ReactElement {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { run, error } = useAttempt();
  const [isAsking, setIsAsking] = useState(false);
  const { id, title, detail, state, reason, defectId, photoId } = entry;
  const awaitsSignIn = useAwaitsSignIn(state);
  const discard = (): void => {
    setIsAsking(false);
    run(() => workspace.discard(id));
  };
  return (
    <Card>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text variant="heading">{title}</Text>
        <Pill
          label={t(awaitsSignIn ? 'app.delivery.paused' : `app.outbox.state.${state}`)}
          {...DELIVERY_LOOK[state]}
        />
      </Row>
      <Row gap={12}>
        <Column grow>
          {detail ? <Text>{detail}</Text> : null}
          <Text variant="small" tone="neutral">
            {progressOf(entry, now)}
          </Text>
        </Column>
        {photoId && <Photo id={photoId} size="thumb" isAwaited />}
      </Row>
      {reason && !awaitsSignIn && (
        <Text variant="label" tone={DELIVERY_LOOK[state].tone}>
          {reason}
        </Text>
      )}
      <Callout message={error} />
      <Row wrap>
        {(state === 'failed' || (state === 'waiting' && entry.attempts > 0 && !awaitsSignIn)) && (
          <Button grow kind="outline" label={t('app.retry')} onPress={() => run(() => workspace.retry(id))} />
        )}
        {defectId && (
          <Button
            grow
            kind="plain"
            label={t('app.outbox.openDefect')}
            onPress={() => navigation.navigate('DefectDetail', { id: defectId })}
          />
        )}
        {entry.canDiscard && (
          <Button
            grow
            kind="plain"
            tone="danger"
            label={t('app.discard')}
            onPress={() => setIsAsking(true)}
          />
        )}
      </Row>
      {isAsking && (
        <Question
          title={t('app.outbox.discardTitle')}
          help={t('app.outbox.discardHelp', { title })}
          answers={[{ label: t('app.outbox.discardConfirm'), tone: 'danger', onPress: discard }]}
          onClose={() => setIsAsking(false)}
        >
          {entry.alsoDiscards > 0 && (
            <Text>{t('app.outbox.alsoDiscards', { count: entry.alsoDiscards })}</Text>
          )}
        </Question>
      )}
    </Card>
  );
}
