import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../components/controls/Sheet';
import { Touchable } from '../../components/controls/Touchable';
import { TyreDiagram, TyreDrawing, type TyreMark } from '../../components/fleet/TyreDiagram';
import { gradeOf } from '../../forms/reading-draft';
import { useReadingCondition } from '../../hooks/useCondition';
import type { DraftEditor } from '../../hooks/useDraft';
import { useMe } from '../../hooks/useLive';
import type { InspectionDraft } from '../../sync/drafts';

/** A small picture of the walk so far, which opens a diagram that leads to any tyre. */
export function TyreMap({
  editor: { draft, change },
}: {
  editor: DraftEditor<InspectionDraft>;
}): ReactElement {
  const { layoutCode, readings, step, isAwaitingPhoto } = draft;
  const { organisation } = useMe();
  const conditionAt = useReadingCondition(draft.vehicleId);
  const [isOpen, setIsOpen] = useState(false);

  const indexOf = (code: string): number => readings.findIndex(({ position }) => position.code === code);
  const markOf = (code: string): TyreMark => {
    const reading = readings[indexOf(code)];
    return conditionAt(code, reading ? gradeOf(reading, organisation).status : null);
  };
  const diagram = { layoutCode, markOf, chosen: readings[step - 1]?.position.code ?? null };
  const goTo = (code: string): void => {
    setIsOpen(false);
    void change({ step: indexOf(code) + 1 });
  };

  return (
    <>
      <Touchable
        aria-label={t('app.inspection.jump')}
        disabled={isAwaitingPhoto}
        onPress={() => setIsOpen(true)}
        style={styles.map}
      >
        <TyreDrawing {...diagram} width={56} />
      </Touchable>
      {isOpen && (
        <Sheet title={t('app.inspection.jump')} onClose={() => setIsOpen(false)}>
          <TyreDiagram {...diagram} onPress={goTo} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { justifyContent: 'center' } });
