import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Row } from '../../components/controls/Layout';
import { Body, Screen } from '../../components/controls/Screen';
import { Sheet } from '../../components/controls/Sheet';
import { Touchable } from '../../components/controls/Touchable';
import { TyreDiagram, TyreDrawing, type TyreMark } from '../../components/fleet/TyreDiagram';
import { checkReading } from '../../forms/reading-draft';
import type { DraftEditor } from '../../hooks/useDraft';
import { useMe } from '../../hooks/useLive';
import type { InspectionDraft } from '../../sync/drafts';
import { GUTTER, useIsTextLarge, usePalette } from '../../theme';
import { DraftNews } from './DraftNews';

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
  const { layoutCode, readings, step, isAwaitingPhoto } = draft;
  const isTextLarge = useIsTextLarge();
  const palette = usePalette();
  const { organisation } = useMe();
  const [isJumping, setIsJumping] = useState(false);

  const indexOf = (code: string): number => readings.findIndex(({ position }) => position.code === code);
  const markOf = (code: string): TyreMark => {
    const reading = readings[indexOf(code)];
    return { status: reading ? checkReading(reading, organisation).grade.status : null };
  };
  const diagram = { layoutCode, markOf, chosen: readings[step - 1]?.position.code ?? null };
  const jumpTo = (code: string): void => {
    setIsJumping(false);
    void change({ step: indexOf(code) + 1 });
  };

  const heading = (
    <Row style={!isTextLarge && styles.pinned}>
      {subject}
      <Touchable
        aria-label={t('app.inspection.jump')}
        disabled={isAwaitingPhoto}
        onPress={() => setIsJumping(true)}
        style={styles.map}
      >
        <TyreDrawing {...diagram} width={56} />
      </Touchable>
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
      {isJumping && (
        <Sheet title={t('app.inspection.jump')} onClose={() => setIsJumping(false)}>
          <TyreDiagram {...diagram} onPress={jumpTo} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  map: { justifyContent: 'center' },
  progress: { height: 3 },
});
