import {
  LIMITS,
  PHRASES_OF,
  actionChoices,
  figureHints,
  repairFigures,
  t,
  takesPhotos,
  togglePhrase,
  type ActionContext,
} from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choices } from '../../components/controls/Choices';
import { Field } from '../../components/controls/Field';
import { Column, Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { PhotoInput } from '../../components/fleet/PhotoInput';
import type { ActionForm } from '../../hooks/useActionForm';
import { useIsTextLarge } from '../../theme';
import { CorrectionFields } from './CorrectionFields';

interface Props {
  form: ActionForm;
  context: ActionContext;
}

function Answers({ form: { draft, change, errors }, context }: Props): ReactElement {
  const { action, choice, phrases } = draft;
  const choices = actionChoices(action, context);
  const effect = choices?.options.find(({ value }) => value === choice)?.effect;
  const offered = PHRASES_OF[action].map((value) => ({ value, label: t(`workshop.phrase.${value}`) }));
  return (
    <>
      {choices && (
        <Choices
          {...choices}
          chosen={choice}
          error={errors.choice}
          onPress={(value) => void change({ choice: value })}
        />
      )}
      {effect && <Text variant="label">{effect}</Text>}
      {offered.length > 0 && (
        <Choices
          label={t(`workshop.phrasesLabel.${action === 'resolve' ? action : 'other'}`)}
          options={offered}
          chosen={phrases}
          onPress={(phrase) => void change({ phrases: togglePhrase(phrases, phrase) })}
        />
      )}
    </>
  );
}

function RepairFigures({ form: { draft, change, errors }, context }: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  const hints = figureHints(draft, context);
  return (
    <Column>
      <Text variant="strong">{t('workshop.figure.title')}</Text>
      {!context.defect.positionCode && (
        <Text variant="small" tone="neutral">
          {t('workshop.figure.noTyre')}
        </Text>
      )}
      <Row wrap gap={12} style={styles.figures}>
        {repairFigures(draft).map(({ name, label }) => (
          <View key={name} style={isTextLarge ? styles.whole : styles.half}>
            <Field
              label={label}
              hint={hints[name]}
              error={errors[name]}
              inputMode={name === 'dateCode' ? 'numeric' : 'decimal'}
              value={draft[name]}
              onChangeText={(text) => void change({ [name]: text })}
            />
          </View>
        ))}
      </Row>
    </Column>
  );
}

export function ActionFields({ form }: { form: ActionForm }): ReactElement {
  const { draft, change, errors, context } = form;
  const { action, photoIds, isAwaitingPhoto } = draft;
  return (
    <>
      {context && action === 'amend' && <CorrectionFields form={form} context={context} />}
      {context && <Answers form={form} context={context} />}
      <Field
        multiline
        label={t(`workshop.noteLabel.${context ? action : 'note'}`)}
        hint={context && action === 'reject' ? t('rejectIsFinal') : undefined}
        value={draft.note}
        error={errors.note}
        onChangeText={(note) => void change({ note })}
      />
      {context && action === 'resolve' && <RepairFigures form={form} context={context} />}
      {(takesPhotos(action) || photoIds.length > 0 || isAwaitingPhoto) && (
        <PhotoInput
          ids={photoIds}
          rings={draft.rings}
          max={LIMITS.photosPerDefect}
          isAwaitingPhoto={isAwaitingPhoto}
          onChange={change}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { flexBasis: '100%' },
});
