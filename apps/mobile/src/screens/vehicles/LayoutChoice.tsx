import { LAYOUT_CODES, layoutName, t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Labelled } from '../../components/controls/Labelled';
import { Row } from '../../components/controls/Layout';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { TyreDrawing } from '../../components/fleet/TyreDiagram';
import { tapFeedback } from '../../device/haptics';
import { RADIUS, usePalette } from '../../theme';

export function LayoutChoice({
  chosen,
  onPress,
}: {
  chosen: string;
  onPress: (code: string) => void;
}): ReactElement {
  const palette = usePalette();
  const label = t('vehicleForm.layout');
  return (
    <Labelled label={label}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
        {LAYOUT_CODES.map((code) => {
          const isChosen = code === chosen;
          const look = isChosen
            ? {
                borderColor: palette.brand.ink,
                backgroundColor: palette.brand.tint,
                borderWidth: 3,
                padding: 5,
              }
            : { borderColor: palette.line, backgroundColor: palette.card };
          return (
            <Touchable
              key={code}
              role="radio"
              aria-checked={isChosen}
              aria-label={`${layoutName(code)} (${code})`}
              onPress={() => {
                tapFeedback();
                onPress(code);
              }}
              style={[styles.option, look]}
            >
              <TyreDrawing layoutCode={code} width={48} />
              <Text variant="label" tone={isChosen ? 'brand' : undefined} style={styles.name}>
                {layoutName(code).replace(' ', '\n')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  option: {
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    padding: 7,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  name: { textAlign: 'center' },
});
