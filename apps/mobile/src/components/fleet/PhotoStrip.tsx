import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../controls/Button';
import { Column, Row } from '../controls/Layout';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from '../controls/Touchable';

interface Props {
  ids: readonly string[];
  awaitedIds?: readonly string[];
  onRemove?: (id: string) => void;
}

/** Thumbnails that open the viewer. */
export function PhotoStrip({ ids, awaitedIds = [], onRemove }: Props): ReactElement | null {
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
            <Photo id={id} size="thumb" isAwaited={awaitedIds.includes(id)} />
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
      {shown !== null && <PhotoViewer ids={ids} awaitedIds={awaitedIds} index={shown} onShow={setShown} />}
    </Row>
  );
}
