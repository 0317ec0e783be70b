import { actionName, offeredActions, t, type DefectAction, type Tone } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { savedFeedback } from '../../device/haptics';
import { useAttempt } from '../../hooks/useAttempt';
import { useMe } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { LocalDefect } from '../../sync/contract';

export const TONE_OF_ACTION: Partial<Record<DefectAction, Tone>> = { reject: 'danger', resolve: 'good' };

export interface ActionProps {
  defect: LocalDefect;
  onOpen: (action: DefectAction, defect: LocalDefect) => void;
}

/** The server may yet link its reading to another defect. */
const awaitsInspection = ({ automatic, delivery }: LocalDefect): boolean => automatic && delivery !== 'sent';

/** A button for each of these actions that this user may take now. */
export function ActionButtons({
  actions,
  defect,
  onOpen,
}: ActionProps & { actions: DefectAction[] }): ReactElement | null {
  const { user } = useMe();
  const offered = offeredActions(user, defect).filter((action) => actions.includes(action));
  if (offered.length === 0 || awaitsInspection(defect)) return null;
  return (
    <Row wrap>
      {offered.map((action) => (
        <Button
          key={action}
          grow
          kind="outline"
          tone={TONE_OF_ACTION[action]}
          label={actionName(action, user, defect)}
          onPress={() => onOpen(action, defect)}
        />
      ))}
    </Row>
  );
}

/** The next steps of the lifecycle, which stay in reach at the foot of the screen. */
export function DefectActions({ defect, onOpen }: ActionProps): ReactElement {
  const workspace = useWorkspace();
  const { run, isBusy, error } = useAttempt();
  const [next] = offeredActions(useMe().user, defect);
  if (awaitsInspection(defect)) return <Text tone="neutral">{t('app.defects.detail.awaitsServer')}</Text>;

  const acknowledge = (): void =>
    run(() =>
      workspace
        .actOnDefect({
          ...defect.seen,
          id: workspace.newId(),
          defectId: defect.id,
          action: 'acknowledge',
          photoIds: [],
        })
        .then(savedFeedback),
    );
  const others: DefectAction[] = ['resolve', 'reopen', 'reject', 'note'];
  return (
    <>
      <Callout message={error} />
      {next === 'acknowledge' && (
        <Button label={t('action.acknowledge')} isBusy={isBusy} onPress={acknowledge} />
      )}
      {next === 'resolve' && (
        <Button
          tone="good"
          icon="checkmark"
          label={t('action.resolve')}
          onPress={() => onOpen(next, defect)}
        />
      )}
      <ActionButtons
        actions={next === 'resolve' ? others.slice(1) : others}
        defect={defect}
        onOpen={onOpen}
      />
    </>
  );
}
