import { availableActions, t, type DefectAction } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { savedFeedback } from '../../device/haptics';
import { useAttempt } from '../../hooks/useAttempt';
import { useMe } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { LocalDefect } from '../../sync/contract';
import type { ActionDraft } from '../../sync/drafts';
import { ActionSheet } from './ActionSheet';

/** Only what this role may do with the defect now. */
export function DefectActions({ defect, draftId }: { defect: LocalDefect; draftId?: string }): ReactElement {
  const workspace = useWorkspace();
  const { run, isBusy, error } = useAttempt();
  const { id: defectId, revision } = defect;
  const drafts = (): ActionDraft[] => workspace.drafts.get().filter((draft) => draft.kind === 'action');
  const [form, setForm] = useState(() => drafts().find(({ id }) => id === draftId));
  const actions = availableActions(useMe().user.role, defect.status);

  if (defect.automatic && defect.delivery !== 'sent')
    return <Text tone="neutral">{t('app.defects.detail.awaitsServer')}</Text>;

  const acknowledge = (): void =>
    run(() =>
      workspace
        .actOnDefect({ id: workspace.newId(), defectId, action: 'acknowledge', revision })
        .then(savedFeedback),
    );
  const open = (action: DefectAction): void => {
    const kept = drafts().find((draft) => draft.defectId === defectId && draft.action === action);
    const blank = { id: workspace.newId(), isAwaitingPhoto: false, defectId, action, note: '', photoIds: [] };
    setForm({ kind: 'action', ...blank, ...kept, revision });
  };
  const mayAcknowledge = actions.includes('acknowledge');

  return (
    <>
      <Callout message={error} />
      {mayAcknowledge && <Button label={t('action.acknowledge')} isBusy={isBusy} onPress={acknowledge} />}
      {actions.includes('resolve') && (
        <Button tone="good" icon="checkmark" label={t('action.resolve')} onPress={() => open('resolve')} />
      )}
      <Row wrap>
        {mayAcknowledge && (
          <Button
            grow
            kind="outline"
            tone="good"
            label={t('app.defects.detail.acknowledgeAndResolve')}
            onPress={() => open('resolve')}
          />
        )}
        {actions.includes('reopen') && (
          <Button grow kind="outline" label={t('action.reopen')} onPress={() => open('reopen')} />
        )}
        {actions.includes('reject') && (
          <Button
            grow
            kind="outline"
            tone="danger"
            label={t('action.reject')}
            onPress={() => open('reject')}
          />
        )}
        <Button grow kind="outline" label={t('action.note')} onPress={() => open('note')} />
      </Row>
      {form && <ActionSheet opened={form} defect={defect} onClose={() => setForm(undefined)} />}
    </>
  );
}
