import { t, type Ring } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../controls/Button';
import { Column, Row } from '../controls/Layout';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from '../controls/Touchable';

interface Props {
  ids: readonly string[];
  awaitedIds?: readonly string[];
  rings?: readonly Ring[];
  /** Given where the user may ring the damage. */
  onRings?: (rings: Ring[]) => void;
  onRemove?: (id: string) => void;
}

/** Thumbnails that open the viewer. */
export function PhotoStrip({
  ids,
  awaitedIds = [],
  rings = [],
  onRings,
  onRemove,
}: Props): ReactElement | null {
  const [shown, setShown] = useState<number | null>(null);
  if (ids.length === 0) return null;
  return (
    <Row wrap>
      {ids.map((id, index) => (
        <Column key={id} gap={0}>
          <Touchable
            aria-label={t('app.photos.open', { number: index + 1, total: ids.length })}
            onPress={() => setShown(index)}
          >
            <Photo
              id={id}
              size="thumb"
              ring={rings.find(({ photoId }) => photoId === id)}
              isAwaited={awaitedIds.includes(id)}
            />
          </Touchable>
          {onRemove && (
            <IconButton
              icon="trash-outline"
              label={t('app.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(id)}
            />
          )}
        </Column>
      ))}
      {shown !== null && (
        <PhotoViewer
          ids={ids}
          awaitedIds={awaitedIds}
          rings={rings}
          onRings={onRings}
          index={shown}
          onShow={setShown}
        />
      )}
    </Row>
  );
}
