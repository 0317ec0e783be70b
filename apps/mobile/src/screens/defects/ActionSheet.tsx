import {
  actionName,
  entryInWords,
  eventByline,
  eventLines,
  isWorthKeeping,
  overtakenWords,
  t,
  type DefectEvent,
} from '@fleet-tyres/shared';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Column, Row } from '../../components/controls/Layout';
import { Sheet } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { useActionForm, type ActionForm } from '../../hooks/useActionForm';
import { useMe } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { LocalDefect } from '../../sync/contract';
import type { ActionDraft } from '../../sync/drafts';
import { ActionFields } from './ActionFields';
import { TONE_OF_ACTION } from './DefectActions';

function Changes({ events }: { events: DefectEvent[] }): ReactElement {
  const { pressureUnit } = useMe().organisation;
  return (
    <Callout tone="caution" message={events.length > 0 ? t('workshop.changed.title') : null}>
      {events.map((event) => (
        <Column key={event.id} gap={0}>
          <Text variant="strong">{eventByline(event)}</Text>
          {eventLines(event, pressureUnit).map((line) => (
            <Text key={line}>{line}</Text>
          ))}
        </Column>
      ))}
    </Callout>
  );
}

function Overtaken({ draft, defect }: { draft: ActionDraft; defect?: LocalDefect }): ReactElement {
  const entered = entryInWords(draft, useWorkspace().vehicles.find);
  return (
    <>
      <Callout tone="caution" message={overtakenWords(draft.action, defect)} />
      {entered ? <Text variant="strong">{entered}</Text> : null}
    </>
  );
}

function Buttons({ form }: { form: ActionForm }): ReactElement {
  const { draft, question, context } = form;
  if (question) {
    return (
      <>
        <Button tone="danger" label={question.confirm} onPress={question.onConfirm} />
        <Button kind="plain" label={t('app.leave.stay')} onPress={question.onCancel} />
      </>
    );
  }
  if (form.hasUnreadChanges)
    return <Button tone="caution" label={t('workshop.changed.read')} onPress={form.markChangesRead} />;
  return (
    <Row wrap>
      {isWorthKeeping(draft) && (
        <Button kind="plain" tone="danger" label={t('app.discard')} onPress={form.askToDiscard} />
      )}
      <Button
        grow
        label={t(context ? `app.defects.confirm.${draft.action}` : 'workshop.closed.send')}
        tone={context ? TONE_OF_ACTION[draft.action] : undefined}
        isBusy={form.isBusy}
        onPress={form.send}
      />
    </Row>
  );
}

interface Props {
  opened: ActionDraft;
  /** Undefined if it has closed and left the phone. */
  defect: LocalDefect | undefined;
  onClose: () => void;
}

/** An action's form. Its questions are asked in the same sheet, since iOS shows one modal at a time. */
export function ActionSheet({ opened, defect, onClose }: Props): ReactElement {
  const form = useActionForm(opened, defect, onClose);
  const { draft, question, context } = form;
  const { action } = draft;
  const { registration } = defect ?? draft;
  const name =
    context && action !== 'resolve'
      ? actionName(action, context.user, context.defect)
      : t(`action.${action}`);
  return (
    <Sheet
      title={question?.title ?? compact([name, registration, defect?.positionCode]).join(' · ')}
      onClose={question?.onCancel ?? form.leave}
      footer={
        <>
          <Callout message={form.error} />
          <Buttons form={form} />
        </>
      }
    >
      {question ? <Text>{question.detail}</Text> : <Changes events={form.changes} />}
      {/* Hidden and not removed, so that a photo on its way still has somewhere to go. */}
      <Column gap={16} style={(question !== null || form.hasUnreadChanges) && { display: 'none' }}>
        {!form.context && <Overtaken draft={draft} defect={defect} />}
        <ActionFields form={form} />
      </Column>
    </Sheet>
  );
}
