import { t, type Ring } from '@fleet-tyres/shared';
import { useQueries } from '@tanstack/react-query';
import { Image, Skeleton } from 'antd';
import { useState, type ReactNode } from 'react';
import { photoQuery } from '../api/photos';

const THUMB_PX = 88;

interface Props {
  ids: string[];
  pendingIds?: string[];
  rings?: readonly Ring[];
}

/** Thumbnails that open a viewer. The full photos are fetched only then. */
export function Photos({ ids, pendingIds = [], rings = [] }: Props): ReactNode {
  const [isViewing, setViewing] = useState(false);
  const arrived = ids.filter((id) => !pendingIds.includes(id));
  const ringOf = (id: string | undefined): Ring | undefined => rings.find(({ photoId }) => photoId === id);
  const thumbs = useQueries({ queries: arrived.map((id) => photoQuery(id, 'thumb', ringOf(id))) });
  const fulls = useQueries({
    queries: arrived.map((id) => ({ ...photoQuery(id, 'full', ringOf(id)), enabled: isViewing })),
  });
  if (ids.length === 0) return null;

  return (
    <div className="row photos">
      <Image.PreviewGroup preview={{ onOpenChange: setViewing }}>
        {thumbs.map(({ data, errorUpdateCount }, index) => {
          const key = arrived[index];
          if (!data && errorUpdateCount > 0)
            return (
              <span key={key} className="quiet">
                {t('portal.defects.photoMissing')}
              </span>
            );
          if (!data) return <Skeleton.Image key={key} active style={{ width: THUMB_PX, height: THUMB_PX }} />;
          return (
            <Image
              key={key}
              src={data}
              alt={t('report.record.photo', { number: index + 1 })}
              width={THUMB_PX}
              height={THUMB_PX}
              // Cropping could cut the ring off.
              style={ringOf(key) && { objectFit: 'contain' }}
              preview={{ src: fulls[index]?.data ?? data }}
            />
          );
        })}
      </Image.PreviewGroup>
      {arrived.length < ids.length && (
        <span className="quiet">{t('photosToArrive', { count: ids.length - arrived.length })}</span>
      )}
    </div>
  );
}
