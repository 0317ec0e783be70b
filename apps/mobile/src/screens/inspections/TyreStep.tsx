import { CONDITION_TAGS, LIMITS, TONE_OF, positionName, t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/controls/Card';
import { Choices, toggled } from '../../components/controls/Choices';
import { Field } from '../../components/controls/Field';
import { Column, Row } from '../../components/controls/Layout';
import { PhotoInput } from '../../components/fleet/PhotoInput';
import { ReadingPill } from '../../components/controls/Pill';
import { Text } from '../../components/controls/Text';
import { Toggle } from '../../components/controls/Toggle';
import { withReading } from '../../forms/inspection-draft';
import { checkReading } from '../../forms/reading-draft';
import { useMe } from '../../hooks/useLive';
import type { InspectionDraft, ReadingDraft } from '../../sync/drafts';
import { DefectToggle } from './DefectToggle';
import { Measurements } from './Measurements';
import { StepScreen, type StepProps } from './StepScreen';
import { UnitQuestion } from './UnitQuestion';

const TAG_OPTIONS = CONDITION_TAGS.map((value) => ({ value, label: t(`tag.${value}`) }));

export function TyreStep({ editor, reading }: StepProps & { reading: ReadingDraft }): ReactElement {
  const { draft, change } = editor;
  const checked = checkReading(reading, useMe().organisation);
  const { grade, problem, doubtedUnit, input } = checked;
  const [hasTried, setHasTried] = useState(false);
  const [isAskingUnit, setIsAskingUnit] = useState(false);
  const { code } = reading.position;
  const total = draft.readings.length;

  const edit = (changes: Partial<ReadingDraft>, whole: Partial<InspectionDraft> = {}): Promise<void> =>
    change((latest) => ({ ...whole, readings: withReading(latest, reading.id, changes) }));
  const next = (): void => {
    if (draft.isAwaitingPhoto) return;
    setHasTried(true);
    if (doubtedUnit) setIsAskingUnit(true);
    else if (!problem) void change({ step: draft.step + 1 });
  };

  return (
    <StepScreen
      editor={editor}
      problem={hasTried && !doubtedUnit ? problem : null}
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
            {grade.status && <ReadingPill status={grade.status} />}
          </Row>
          <Text variant="small" tone="neutral">
            {`${positionName(code)} · ${t('app.inspection.step', { number: draft.step, total })}`}
          </Text>
        </Column>
      }
    >
      <Measurements draft={draft} reading={reading} errors={checked.errors} onEdit={edit} onDone={next} />
      <Choices
        label={t('app.inspection.condition')}
        isGrid
        options={TAG_OPTIONS}
        chosen={reading.tags}
        onPress={(tag) => void edit({ tags: toggled(reading.tags, tag) })}
      />
      <Card style={{ gap: 0, paddingVertical: 4 }}>
        <Toggle
          label={t('tag.not accessible')}
          isOn={reading.tags.includes('not accessible')}
          onChange={() => void edit({ tags: toggled(reading.tags, 'not accessible') })}
        />
        <Toggle
          label={t('app.inspection.removed')}
          isOn={reading.removed}
          onChange={(removed) => void edit({ removed })}
        />
        {reading.removed && (
          <Field
            label={t('app.inspection.removedTread')}
            placeholder={input.treadMm ? Math.min(...input.treadMm).toFixed(1) : undefined}
            value={reading.removedTread}
            error={checked.errors.removedTread}
            inputMode="decimal"
            onChangeText={(removedTread) => void edit({ removedTread })}
          />
        )}
        <DefectToggle draft={draft} checked={checked} onDoubt={() => setIsAskingUnit(true)} />
      </Card>
      <PhotoInput
        ids={reading.photoIds}
        max={LIMITS.photosPerReading}
        isAwaitingPhoto={draft.isAwaitingPhoto}
        onChange={({ photoIds, ...whole }) => edit(photoIds ? { photoIds } : {}, whole)}
      />
      {isAskingUnit && doubtedUnit && (
        <UnitQuestion
          reading={reading}
          doubtedUnit={doubtedUnit}
          onEdit={edit}
          onClose={() => setIsAskingUnit(false)}
        />
      )}
    </StepScreen>
  );
}
