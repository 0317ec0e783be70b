import { CONDITION_TAGS, t } from '@fleet-tyres/shared';
import { memo, type ReactElement } from 'react';
import { Choices } from '../../components/controls/Choices';
import { Toggle } from '../../components/controls/Toggle';
import { toggleTag } from '../../forms/reading-edits';
import type { EditReading } from '../../hooks/useReadingEditor';
import type { ReadingDraft } from '../../sync/drafts';

const TAG_OPTIONS = CONDITION_TAGS.map((value) => ({ value, label: t(`tag.${value}`) }));

type Props = Pick<ReadingDraft, 'tags'> & { onEdit: EditReading };

export const ConditionChoices = memo(function ConditionChoices({ tags, onEdit }: Props): ReactElement {
  return (
    <Choices
      label={t('app.inspection.condition')}
      isGrid
      options={TAG_OPTIONS}
      chosen={tags}
      onPress={(tag) => void onEdit(toggleTag(tag))}
    />
  );
});

export const ConditionSwitches = memo(function ConditionSwitches({
  tags,
  removed,
  onEdit,
}: Props & Pick<ReadingDraft, 'removed'>): ReactElement {
  return (
    <>
      <Toggle
        label={t('tag.not accessible')}
        isOn={tags.includes('not accessible')}
        onChange={() => void onEdit(toggleTag('not accessible'))}
      />
      <Toggle
        label={t('app.inspection.removed')}
        isOn={removed}
        onChange={(isOn) => void onEdit(() => ({ removed: isOn }))}
      />
    </>
  );
});
