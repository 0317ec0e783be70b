import {
  LIMITS,
  PHRASES_OF,
  actionChoices,
  countCharacters,
  figureHints,
  repairFigures,
  t,
  takesPhotos,
  togglePhrase,
  type ActionContext,
  type ActionEntry,
  type Phrase,
} from '@fleet-tyres/shared';
import { Checkbox, Form, Input, Radio } from 'antd';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Step } from '../../hooks/useDefectStep';
import { CorrectionField } from './CorrectionField';
import { PhotoField, type ChosenPhoto } from './PhotoField';

export type StepValues = ActionEntry & { photo: ChosenPhoto | null; seen: Step['seen'] };

export function StepFields({ blank, context }: { blank: StepValues; context: ActionContext }): ReactNode {
  const entry = { ...blank, ...Form.useWatch((values: Partial<StepValues>) => values) };
  const { action } = entry;
  const choices = actionChoices(action, context);
  const phrases = PHRASES_OF[action].map((value) => ({ value, label: t(`workshop.phrase.${value}`) }));
  const hints = figureHints(entry, context);
  return (
    <>
      {action === 'amend' && (
        <Form.Item name="changes">
          <CorrectionField context={context} />
        </Form.Item>
      )}
      {choices && (
        <Form.Item
          name="choice"
          label={choices.label}
          extra={choices.options.find(({ value }) => value === entry.choice)?.effect}
        >
          <Radio.Group vertical aria-label={choices.label} options={choices.options} />
        </Form.Item>
      )}
      {phrases.length > 0 && (
        <Form.Item
          name="phrases"
          label={t(`workshop.phrasesLabel.${action === 'resolve' ? action : 'other'}`)}
          normalize={(ticked: Phrase[], before: Phrase[]) => xor(ticked, before).reduce(togglePhrase, before)}
        >
          <Checkbox.Group className="pairs" options={phrases} />
        </Form.Item>
      )}
      <Form.Item name="note" label={t(`workshop.noteLabel.${action}`)}>
        <Input.TextArea
          rows={3}
          autoFocus={!choices && action !== 'amend'}
          count={{ show: true, max: LIMITS.noteLength, strategy: countCharacters }}
        />
      </Form.Item>
      {action === 'reject' && <p>{t('rejectIsFinal')}</p>}
      {action === 'resolve' && (
        <>
          <p>
            <strong>{t('workshop.figure.title')}</strong>
          </p>
          {!context.defect.positionCode && <p className="quiet">{t('workshop.figure.noTyre')}</p>}
          <div className="pairs">
            {repairFigures(entry).map(({ name, label }) => (
              <Form.Item key={name} name={name} label={label} extra={hints[name]}>
                <Input inputMode="decimal" autoComplete="off" />
              </Form.Item>
            ))}
          </div>
        </>
      )}
      {takesPhotos(action) && (
        <Form.Item name="photo" label={t('portal.defects.photoLabel')}>
          <PhotoField />
        </Form.Item>
      )}
    </>
  );
}
