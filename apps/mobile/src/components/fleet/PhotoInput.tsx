import { t, type Ring } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoCapture, type PhotoSlots } from '../../hooks/usePhotoCapture';
import { RADIUS, usePalette } from '../../theme';
import { Button } from '../controls/Button';
import { Callout } from '../controls/Callout';
import { Labelled } from '../controls/Labelled';
import { Row } from '../controls/Layout';
import { THUMBNAIL } from './Photo';
import { PhotoStrip } from './PhotoStrip';

interface Props extends PhotoSlots {
  rings: readonly Ring[];
  onChange: (change: Parameters<PhotoSlots['onChange']>[0] & { rings?: Ring[] }) => Promise<void>;
}

export function PhotoInput(slots: Props): ReactElement {
  const palette = usePalette();
  const { add, isBusy, problem } = usePhotoCapture(slots);
  const { ids, max, rings, onChange } = slots;
  const remove = (removed: string): void =>
    void onChange({
      photoIds: ids.filter((id) => id !== removed),
      rings: rings.filter(({ photoId }) => photoId !== removed),
    });
  const isUnringed = ids.length > 0 && rings.length === 0;
  return (
    <Labelled
      label={t('app.photos.title', { used: ids.length, max })}
      hint={isUnringed ? t('app.photos.ringHint') : undefined}
    >
      <PhotoStrip
        ids={ids}
        rings={rings}
        onRings={(changed) => void onChange({ rings: changed })}
        onRemove={isBusy ? undefined : remove}
      />
      {ids.length < max && (
        <Row wrap>
          <Button
            grow
            kind="outline"
            icon="camera"
            label={t('app.photos.take')}
            isBusy={isBusy}
            onPress={() => add('camera')}
            style={[styles.tile, styles.camera, { backgroundColor: palette.brand.tint }]}
          />
          <Button
            grow
            kind="outline"
            tone="neutral"
            label={t('app.photos.library')}
            disabled={isBusy}
            onPress={() => add('library')}
            style={styles.tile}
          />
        </Row>
      )}
      <Callout tone="caution" message={problem} />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: THUMBNAIL - 8, borderWidth: 2, borderStyle: 'dashed', borderRadius: RADIUS.card },
  camera: { flexGrow: 4 },
});
