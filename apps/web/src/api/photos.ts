import { LIMITS, shrinkTo, t, type PhotoSize } from '@fleet-tyres/shared';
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

/** A photo needs the token, so an `<img>` cannot fetch it. Once here it never changes. */
export const photoQuery = (id: string, size: PhotoSize): UseQueryOptions<string, Error, string, string[]> =>
  queryOptions({
    queryKey: ['photo', id, size],
    queryFn: async () => dataUrlOf(await api.downloadPhoto({ id, size })),
    staleTime: 'static',
    refetchInterval: ({ state }) => state.status === 'error' && SLOW_REFRESH_MS,
  });

/** Upright, shrunk and without its EXIF data, as a phone sends it. */
export async function asJpeg(file: Blob): Promise<Blob> {
  const picture = await createImageBitmap(file);
  const scale = shrinkTo(picture) ? LIMITS.photoEdgePx / Math.max(picture.width, picture.height) : 1;
  const scaled = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  const canvas = new OffscreenCanvas(scaled(picture.width), scaled(picture.height));
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.photoQuality });
}
