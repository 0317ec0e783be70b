import { LIMITS, TONE_OF, positionName, t } from '@fleet-tyres/shared';
import { memo, useCallback, useState, type ComponentProps, type ReactElement } from 'react';
import { Card } from '../../components/controls/Card';
import { Field } from '../../components/controls/Field';
import { Column, Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { PhotoInput } from '../../components/fleet/PhotoInput';
import { ReadingPill } from '../../components/fleet/ReadingPill';
import { checkReading } from '../../forms/reading-draft';
import { useReadingCondition } from '../../hooks/useCondition';
import { useMe, useRecord } from '../../hooks/useLive';
import { useReadingEditor } from '../../hooks/useReadingEditor';
import { useWorkspace } from '../../providers/workspace';
import type { ReadingDraft } from '../../sync/drafts';
import { ConditionChoices, ConditionSwitches } from './ConditionChoices';
import { DefectToggle } from './DefectToggle';
import { Measurements } from './Measurements';
import { StepScreen, type StepProps } from './StepScreen';
import { TreadQuestion } from './TreadQuestion';
import { TyreBackground } from './TyreBackground';
import { UnitQuestion } from './UnitQuestion';

const Photos = memo(PhotoInput);

/** It is drawn again on every key, so the parts that a figure does not change are memoised. */
export function TyreStep({ editor, reading }: StepProps & { reading: ReadingDraft }): ReactElement {
  const { draft, change } = editor;
  const vehicle = useRecord(useWorkspace().vehicles, draft.vehicleId);
  const checked = checkReading(reading, useMe().organisation, vehicle?.tyres);
  const { grade, problem, doubtedUnit, doubtedTreads, input } = checked;
  const [hasTried, setHasTried] = useState(false);
  const [question, setQuestion] = useState<'tread' | 'unit' | null>(null);
  const { code } = reading.position;
  const condition = useReadingCondition(draft.vehicleId)(code, grade.status);
  const total = draft.readings.length;
  const doubt = doubtedTreads.length > 0 ? 'tread' : doubtedUnit && 'unit';

  const edit = useReadingEditor(editor, reading.id);
  const editPhotos = useCallback<ComponentProps<typeof Photos>['onChange']>(
    (changes) => edit(() => changes),
    [edit],
  );
  const next = (): void => {
    if (draft.isAwaitingPhoto) return;
    setHasTried(true);
    if (doubt) setQuestion(doubt);
    else if (!problem) void change({ step: draft.step + 1 });
  };
  const asking = { onEdit: edit, onClose: () => setQuestion(null) };

  return (
    <StepScreen
      editor={editor}
      problem={hasTried && !doubt ? problem : null}
      remark={
        grade.status &&
        grade.causes.length > 0 && (
          <Text variant="label" tone={TONE_OF[grade.status]} numberOfLines={3} aria-live="polite">
            {grade.causes.map(({ text }) => text).join('. ')}
          </Text>
        )
      }
      next={{
        label: t(draft.step === total ? 'app.inspection.finish' : 'app.inspection.next'),
        onPress: next,
      }}
      subject={
        <Column grow gap={2} aria-live="polite">
          <Row wrap>
            <Text variant="title">{code}</Text>
            {grade.status && <ReadingPill {...condition} />}
          </Row>
          <Text variant="small" tone="neutral">
            {`${positionName(code, draft.layoutCode)} · ${t('app.inspection.step', { number: draft.step, total })}`}
          </Text>
        </Column>
      }
    >
      <TyreBackground vehicleId={draft.vehicleId} positionCode={code} />
      <Measurements draft={draft} reading={reading} errors={checked.errors} onEdit={edit} onDone={next} />
      <ConditionChoices tags={reading.tags} onEdit={edit} />
      <Card style={{ gap: 0, paddingVertical: 4 }}>
        <ConditionSwitches tags={reading.tags} removed={reading.removed} onEdit={edit} />
        {reading.removed && (
          <Field
            label={t('app.inspection.removedTread')}
            placeholder={input.treadMm ? Math.min(...input.treadMm).toFixed(1) : undefined}
            value={reading.removedTread}
            error={checked.errors.removedTread}
            inputMode="decimal"
            onChangeText={(removedTread) => void edit(() => ({ removedTread }))}
          />
        )}
        <DefectToggle draft={draft} checked={checked} onDoubt={() => setQuestion('unit')} />
      </Card>
      <Photos
        ids={reading.photoIds}
        rings={reading.rings}
        max={LIMITS.photosPerReading}
        isAwaitingPhoto={draft.isAwaitingPhoto}
        onChange={editPhotos}
      />
      {question === 'tread' && doubt === 'tread' && <TreadQuestion doubted={doubtedTreads} {...asking} />}
      {question === 'unit' && doubtedUnit && (
        <UnitQuestion reading={reading} doubtedUnit={doubtedUnit} {...asking} />
      )}
    </StepScreen>
  );
}
