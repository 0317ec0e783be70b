import { ringCircles, t, type PhotoSize, type Ring } from '@fleet-tyres/shared';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { SLOW_REFRESH_MS } from './cache';
import { api } from './session';

export const dataUrlOf = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(t('portal.defects.photoMissing'), { cause: reader.error }));
    reader.readAsDataURL(blob);
  });

/** The photo inside a drawing of its own size, so that its ring zooms and turns with it. */
async function withRing(photo: Blob, ring: Ring): Promise<Blob> {
  const picture = await createImageBitmap(photo);
  const { width, height } = picture;
  picture.close();
  const circles = ringCircles(ring, { width, height }).map(
    ({ cx, cy, r, stroke, strokeWidth }) =>
      `<circle cx="${cx}" cy="${cy}" r="${r}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return new Blob(
    [
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
      `<image href="${await dataUrlOf(photo)}" width="100%" height="100%"/>`,
      ...circles,
      '</svg>',
    ],
    { type: 'image/svg+xml' },
  );
}

/** A photo needs the token, so an `<img>` cannot fetch it. Once here it never changes. */
export const photoQuery = (
  id: string,
  size: PhotoSize,
  ring?: Ring,
): UseQueryOptions<string, Error, string, (string | Ring | undefined)[]> =>
  queryOptions({
    queryKey: ['photo', id, size, ring],
    queryFn: async () => {
      const photo = new Blob([await api.downloadPhoto({ id, size })], { type: 'image/jpeg' });
      return dataUrlOf(ring ? await withRing(photo, ring) : photo);
    },
    staleTime: 'static',
    refetchInterval: ({ state }) => state.status === 'error' && SLOW_REFRESH_MS,
  });
