import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLocked } from '../../providers/lock';
import { FIXED, GUTTER } from '../../theme';
import { IconButton } from '../controls/Button';
import { Row } from '../controls/Layout';
import { Photo } from './Photo';
import { Text } from '../controls/Text';
import { Zoomable } from '../controls/Zoomable';

interface Props {
  ids: readonly string[];
  awaitedIds: readonly string[];
  index: number;
  /** Null closes the viewer. */
  onShow: (index: number | null) => void;
}

export function PhotoViewer({ ids, awaitedIds, index, onShow }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const id = ids[index] ?? '';
  const title = t('app.photos.open', { number: index + 1, total: ids.length });
  const step = (by: number): void => {
    if (ids[index + by]) onShow(index + by);
  };
  const color = FIXED.onViewer;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={!useIsLocked()}
      aria-label={title}
      onRequestClose={() => onShow(null)}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={[styles.bar, styles.top]}>
          <Text variant="strong" color={color}>
            {title}
          </Text>
          <IconButton icon="close" label={t('app.close')} color={color} onPress={() => onShow(null)} />
        </Row>
        <Zoomable key={id} onSwipe={step}>
          <Photo id={id} size="full" isAwaited={awaitedIds.includes(id)} />
        </Zoomable>
        <Row style={styles.bar}>
          <IconButton
            isRepeatable
            icon="chevron-back"
            label={t('app.photos.previous')}
            color={color}
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <IconButton
            isRepeatable
            icon="chevron-forward"
            label={t('app.photos.next')}
            color={color}
            disabled={index === ids.length - 1}
            onPress={() => step(1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: FIXED.viewer },
  bar: { justifyContent: 'space-between', padding: 4 },
  top: { paddingLeft: GUTTER },
});
