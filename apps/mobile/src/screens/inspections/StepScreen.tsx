import { t } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Row } from '../../components/controls/Layout';
import { Body, Screen } from '../../components/controls/Screen';
import type { DraftEditor } from '../../hooks/useDraft';
import type { InspectionDraft } from '../../sync/drafts';
import { GUTTER, useIsTextLarge, usePalette } from '../../theme';
import { DraftNews } from './DraftNews';
import { TyreMap } from './TyreMap';

export interface StepProps {
  editor: DraftEditor<InspectionDraft>;
}

interface Props extends StepProps {
  /** What this step is about. It is pinned, unless large text would then leave no room for the fields. */
  subject: ReactNode;
  next: { label: string; onPress: () => void; isBusy?: boolean; disabled?: boolean };
  /** Stands above the buttons, where it can grow without moving the field being typed in. */
  remark?: ReactNode;
  problem?: string | null;
  children: ReactNode;
}

export function StepScreen({ editor, subject, next, remark, problem, children }: Props): ReactElement {
  const { draft, change, error } = editor;
  // A photo that is still being shrunk belongs to this step, so the step waits for it.
  const { readings, step, isAwaitingPhoto } = draft;
  const isTextLarge = useIsTextLarge();
  const palette = usePalette();
  const heading = (
    <Row style={!isTextLarge && styles.pinned}>
      {subject}
      <TyreMap editor={editor} />
    </Row>
  );

  return (
    <Screen
      title={t('app.inspection.of', { registration: draft.registration })}
      footer={
        <>
          {remark}
          <Callout message={problem ?? error} />
          <Row wrap>
            {step > 0 && (
              <Button
                kind="plain"
                icon="chevron-back"
                label={t('app.inspection.previous')}
                disabled={isAwaitingPhoto}
                onPress={() => void change({ step: step - 1 })}
              />
            )}
            <Button grow isBusy={isAwaitingPhoto} {...next} />
          </Row>
        </>
      }
    >
      <View style={{ backgroundColor: palette.card }}>
        {!isTextLarge && heading}
        <View
          style={[
            styles.progress,
            { backgroundColor: palette.brand.shape, width: `${(step / (readings.length + 1)) * 100}%` },
          ]}
        />
      </View>
      <Body>
        {isTextLarge && heading}
        <DraftNews startedAt={draft.startedAt} vehicleChange={draft.vehicleChange} change={change} />
        {children}
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  progress: { height: 3 },
});
