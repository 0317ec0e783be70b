import { expect, it } from 'vitest';
import { jpeg, newId } from '@fleet-tyres/shared/test-samples';
import { newFleet, refusalOf, statusOf, type Target } from './fleet';

export function photos(target: () => Target): void {
  it('serves a photo to the whole organisation, in both sizes', async () => {
    const { inspector, fitter } = await newFleet(target());
    const id = newId();
    expect(await statusOf(fitter.downloadPhoto({ id, size: 'full' }))).toBe(404);
    expect(await inspector.uploadPhoto({ id, file: jpeg() })).toEqual({
      id,
      remoteKey: expect.stringContaining(id),
    });
    for (const size of ['full', 'thumb']) {
      const bytes = await fitter.downloadPhoto({ id, size });
      expect([...bytes.slice(0, 2), ...bytes.slice(-2)]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
    }
  });

  it('counts a photo as pending only until it arrives, and adds no event for it', async () => {
    const { inspector, fitter, raise, repair, defects } = await newFleet(target());
    const [early, late] = [newId(), newId()];
    await inspector.uploadPhoto({ id: early, file: jpeg() });
    const resolved = await repair(await raise({ photoIds: [early] }), { photoIds: [late] });
    expect(resolved.pendingPhotoIds).toEqual([late]);
    await fitter.uploadPhoto({ id: late, file: jpeg() });
    expect(await defects()).toEqual([{ ...resolved, pendingPhotoIds: [] }]);
  });

  it('refuses a file over 10 MB by naming the limit, and an id that is not a UUID', async () => {
    const { inspector } = await newFleet(target());
    const file = new Blob([jpeg(), new Uint8Array(10 * 1024 * 1024)], { type: 'image/jpeg' });
    expect(await refusalOf(inspector.uploadPhoto({ id: newId(), file }))).toMatchObject({
      status: 413,
      message: expect.stringContaining('10 MB'),
    });
    expect(await statusOf(inspector.uploadPhoto({ id: 'front tyre', file: jpeg() }))).toBe(422);
  });
}
