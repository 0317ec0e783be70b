import { formatTreads, t } from '@fleet-tyres/shared';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Question } from '../../components/controls/Sheet';
import type { DoubtedTread } from '../../forms/reading-draft';
import { takeSuggestedTreads, type ReadingEdit } from '../../forms/reading-edits';
import type { EditReading } from '../../hooks/useReadingEditor';

interface Props {
  doubted: DoubtedTread[];
  onEdit: EditReading;
  onClose: () => void;
}

/** Asks about a tread that has grown, before a missed decimal point can pass a worn tyre. */
export function TreadQuestion({ doubted, onEdit, onClose }: Props): ReactElement {
  const figures = (name: keyof DoubtedTread): string =>
    formatTreads(uniq(doubted.flatMap((tread) => tread[name] ?? [])));
  const answer = (label: string, edit: ReadingEdit) => ({
    label,
    onPress(): void {
      onClose();
      void onEdit(edit);
    },
  });
  const isExplained = doubted.every(({ suggestedMm }) => suggestedMm !== null);
  return (
    <Question
      title={t('app.inspection.treadTitle')}
      help={t('app.inspection.treadHelp', { tread: figures('mm'), last: figures('lastMm') })}
      answers={[
        ...(isExplained ? [answer(figures('suggestedMm'), takeSuggestedTreads(doubted))] : []),
        answer(t('app.inspection.newTyre'), () => ({ isTreadConfirmed: true })),
      ]}
      closeLabel={t('app.inspection.correct')}
      onClose={onClose}
    />
  );
}
