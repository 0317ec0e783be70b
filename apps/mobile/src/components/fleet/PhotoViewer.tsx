import { t, type Ring } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED, GUTTER, usePalette } from '../../theme';
import { Button, IconButton } from '../controls/Button';
import { Row } from '../controls/Layout';
import { Overlay } from '../controls/Overlay';
import { Photo } from './Photo';
import { PhotoRinger } from './PhotoRinger';
import { Text } from '../controls/Text';
import { Zoomable } from '../controls/Zoomable';

interface Props {
  ids: readonly string[];
  awaitedIds: readonly string[];
  rings: readonly Ring[];
  /** Given where a tap rings the damage. */
  onRings?: (rings: Ring[]) => void;
  index: number;
  /** Null closes the viewer. */
  onShow: (index: number | null) => void;
}

export function PhotoViewer({ ids, awaitedIds, rings, onRings, index, onShow }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const id = ids[index] ?? '';
  const title = t('app.photos.open', { number: index + 1, total: ids.length });
  const step = (by: number): void => {
    if (ids[index + by]) onShow(index + by);
  };
  const ring = rings.find(({ photoId }) => photoId === id);
  const otherRings = rings.filter((other) => other !== ring);
  const color = FIXED.onViewer;
  return (
    <Overlay title={title} onClose={() => onShow(null)}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={[styles.bar, styles.top]}>
          <Text variant="strong" color={color} aria-live="polite">
            {onRings ? `${title}. ${t(ring ? 'app.photos.ringMoveHelp' : 'app.photos.ringHelp')}` : title}
          </Text>
          <IconButton icon="close" label={t('app.close')} color={color} onPress={() => onShow(null)} />
        </Row>
        <Zoomable key={id} onSwipe={step} isContentTappable={onRings !== undefined}>
          {onRings ? (
            <PhotoRinger id={id} ring={ring} onRing={(placed) => onRings([...otherRings, placed])} />
          ) : (
            <Photo id={id} size="full" ring={ring} isAwaited={awaitedIds.includes(id)} />
          )}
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
        {onRings && (
          <Row wrap style={[styles.footer, { backgroundColor: palette.card }]}>
            <Button
              grow
              kind="outline"
              label={t('app.photos.removeRing')}
              disabled={!ring}
              onPress={() => onRings(otherRings)}
            />
            <Button grow label={t('app.done')} onPress={() => onShow(null)} />
          </Row>
        )}
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: FIXED.viewer },
  bar: { justifyContent: 'space-between', padding: 4 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  top: { paddingLeft: GUTTER },
});
