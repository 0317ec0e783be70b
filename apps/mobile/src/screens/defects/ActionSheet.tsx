import { LIMITS, eventFieldsSchema, t, type Defect, type DefectAction } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Chip } from '../../components/controls/Chip';
import { Field } from '../../components/controls/Field';
import { Row } from '../../components/controls/Layout';
import { PhotoInput } from '../../components/fleet/PhotoInput';
import { Sheet } from '../../components/controls/Sheet';
import { savedFeedback } from '../../device/haptics';
import { useAttempt } from '../../hooks/useAttempt';
import { useUnresolvedOn } from '../../hooks/useDefects';
import { useDraft } from '../../hooks/useDraft';
import { useWorkspace } from '../../providers/workspace';
import type { ActionDraft } from '../../sync/drafts';

const SUGGESTIONS = {
  acknowledge: [],
  resolve: ['replaced', 'punctureRepaired', 'inflated', 'valveReplaced', 'nutsTightened'],
  reject: ['alreadyReported'],
  reopen: ['faultIsBack'],
  note: ['partsOrdered'],
} as const;

function useSuggestions(action: DefectAction, defect: Defect): string[] {
  const twins = useUnresolvedOn(defect.vehicleId).filter(
    ({ id, positionCode }) => action === 'reject' && id !== defect.id && positionCode === defect.positionCode,
  );
  return [
    ...twins.map(({ reference }) => t('app.defects.suggestion.duplicateOf', { reference })),
    ...SUGGESTIONS[action].map((key) => t(`app.defects.suggestion.${key}`)),
  ];
}

interface Props {
  opened: ActionDraft;
  defect: Defect;
  onClose: () => void;
}

/** The note and photos of an action. Closing it keeps whatever was entered as a draft. */
export function ActionSheet({ opened, defect, onClose }: Props): ReactElement {
  const workspace = useWorkspace();
  const { draft, change, error: draftError } = useDraft(() => opened);
  const { run, isBusy, error } = useAttempt();
  const [hasTried, setHasTried] = useState(false);
  const { id, defectId, action, revision, note, photoIds } = draft;
  const suggestions = useSuggestions(action, defect);
  const checked = eventFieldsSchema.safeParse(draft);
  const isBlank = note.trim() === '' && photoIds.length === 0;

  const confirm = (): void => {
    setHasTried(true);
    if (!checked.success) return;
    run(async () => {
      await workspace.actOnDefect({
        id,
        defectId,
        action,
        revision,
        note: checked.data.note ?? undefined,
        photoIds,
      });
      savedFeedback();
      onClose();
    });
  };
  const discard = (): void => run(() => workspace.discardDraft(id).finally(onClose));
  const suggest = (words: string): void => {
    if (!note.includes(words)) void change({ note: [note.trim(), words].filter(Boolean).join('. ') });
  };

  return (
    <Sheet
      title={[t(`action.${action}`), defect.registration, defect.positionCode].filter(Boolean).join(' · ')}
      onClose={isBlank ? discard : onClose}
      footer={
        <>
          <Callout message={error ?? draftError} />
          <Row wrap>
            {!isBlank && <Button kind="plain" tone="danger" label={t('app.discard')} onPress={discard} />}
            <Button
              grow
              label={t(`app.defects.confirm.${action}`)}
              tone={action === 'reject' ? 'danger' : action === 'resolve' ? 'good' : 'brand'}
              isBusy={isBusy || draft.isAwaitingPhoto}
              onPress={confirm}
            />
          </Row>
        </>
      }
    >
      <Row wrap>
        {suggestions.map((words) => (
          <Chip key={words} label={words} isChosen={note.includes(words)} onPress={() => suggest(words)} />
        ))}
      </Row>
      <Field
        multiline
        label={t(`app.defects.noteLabel.${action}`)}
        hint={action === 'reject' ? t('rejectIsFinal') : undefined}
        value={note}
        error={hasTried ? checked.error?.issues[0]?.message : undefined}
        onChangeText={(text) => void change({ note: text })}
      />
      {action !== 'reject' && (
        <PhotoInput
          ids={photoIds}
          max={LIMITS.photosPerDefect}
          isAwaitingPhoto={draft.isAwaitingPhoto}
          onChange={change}
        />
      )}
    </Sheet>
  );
}
