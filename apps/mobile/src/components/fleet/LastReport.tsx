import { t } from '@fleet-tyres/shared';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../hooks/useLive';
import { useLastReport, useShowReport } from '../../providers/last-report';
import { useWorkspace } from '../../providers/workspace';
import type { LocalDefect } from '../../sync/contract';
import { GUTTER, usePalette } from '../../theme';
import { IconButton } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Column, Row } from '../controls/Layout';
import { Strip } from '../controls/Strip';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { DELIVERY_LOOK, needsTelling, useDeliveryWords } from './Delivery';
import { CallWorkshop } from './TellWorkshop';

function Progress({ defect }: { defect: LocalDefect }): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const { isGrounding } = useLastReport();
  const show = useShowReport();
  const { id, delivery, registration, reference, vehicleId } = defect;
  // Green would read as "all is well".
  const tone = isGrounding ? 'danger' : DELIVERY_LOOK[delivery].tone;
  const dismiss = (color: string): ReactElement => (
    <IconButton icon="close" label={t('app.dismiss')} color={color} onPress={() => show(null)} />
  );
  const open = (): void => {
    show(null);
    navigation.navigate('DefectDetail', { id });
  };
  return (
    <>
      {isGrounding && (
        <Row style={[styles.grounding, { backgroundColor: palette.danger.ink }]}>
          <Icon name="hand-left" color={palette.onInk} size={28} />
          <Text
            variant="figure"
            color={palette.onInk}
            role="alert"
            maxFontSizeMultiplier={1}
            style={styles.fill}
          >
            {t('app.banner.doNotDrive', { registration })}
          </Text>
          {dismiss(palette.onInk)}
        </Row>
      )}
      <Strip tone={tone} icon={DELIVERY_LOOK[delivery].icon}>
        <Column grow gap={4} style={isGrounding && styles.fullWidth}>
          <Touchable onPress={open} style={styles.report}>
            <Row wrap gap={0} style={styles.state}>
              <Text variant="heading" tone={tone}>
                {t('app.banner.saved')}
              </Text>
              <Text variant="strong" tone={tone}>
                {useDeliveryWords(delivery)}
              </Text>
            </Row>
            <Text variant="small">{`${registration} · ${reference}`}</Text>
            {needsTelling(defect) && <Text variant="label">{t('app.delivery.tellWorkshop')}</Text>}
          </Touchable>
          {needsTelling(defect) && <CallWorkshop vehicleId={vehicleId} />}
        </Column>
        {!isGrounding && dismiss(palette[tone].ink)}
      </Strip>
    </>
  );
}

/** The report just saved. Screens other than those that it was started from need the room, and show it briefly. */
export function LastReport({ isTab }: { isTab: boolean }): ReactElement | null {
  const { id, isFresh } = useLastReport();
  const { name, params = {} } = useRoute();
  // The defect's own screen says all of this already.
  const isOwnScreen = name === 'DefectDetail' && 'id' in params && params.id === id;
  const isShown = name !== 'DefectForm' && !isOwnScreen && (isTab || isFresh || name === 'VehicleDetail');
  const defect = useRecord(useWorkspace().defects, isShown ? id : null);
  return defect ? <Progress defect={defect} /> : null;
}

const styles = StyleSheet.create({
  grounding: { paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 8 },
  fill: { flex: 1 },
  fullWidth: { paddingRight: GUTTER - 4, paddingVertical: 4 },
  report: { justifyContent: 'center' },
  state: { columnGap: 8 },
});
