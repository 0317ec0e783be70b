/**
 * A photo that only this phone has lies in the documents folder, which the system never purges. One that the
 * server has too lies in the cache, which iOS does not copy to iCloud.
 */
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../sync/platform';

const EXTENSION = '.jpg';
const PLACES = ['document', 'cache'] as const;
type Place = (typeof PLACES)[number];

// Worked out on each call, because an iOS update moves the documents folder.
const folderIn = (place: Place, userId: string): Directory => new Directory(Paths[place], 'photos', userId);

const fileIn = (place: Place, userId: string, photoId: string): File =>
  new File(folderIn(place, userId), photoId + EXTENSION);

const copiesOf = (userId: string, photoId: string): File[] =>
  PLACES.map((place) => fileIn(place, userId, photoId)).filter((file) => file.exists);

/** A write or a copy can stop half way and a move cannot, so each is made here first. */
const stagedFile = (photoId: string): File => new File(Paths.cache, photoId + EXTENSION);

async function moveTo(place: Place, source: File, userId: string, photoId: string): Promise<void> {
  folderIn(place, userId).create({ intermediates: true, idempotent: true });
  await source.move(fileIn(place, userId, photoId), { overwrite: true });
}

export const photoFiles: PhotoFiles = {
  keep: async (userId, photoId, temporaryUri) => moveTo('document', new File(temporaryUri), userId, photoId),

  async save(userId, photoId, bytes) {
    const staged = stagedFile(photoId);
    staged.write(bytes);
    await moveTo('cache', staged, userId, photoId);
  },

  async markSpare(userId, photoId) {
    const kept = fileIn('document', userId, photoId);
    if (kept.exists) await moveTo('cache', kept, userId, photoId);
  },

  sizeOf: async (userId, photoId) => copiesOf(userId, photoId)[0]?.size ?? 0,

  async read(userId, photoId) {
    const [file] = copiesOf(userId, photoId);
    return file ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },

  displayUri: async (userId, photoId) => copiesOf(userId, photoId)[0]?.uri ?? null,

  async copy(fromUserId, toUserId, photoId) {
    const [original] = copiesOf(fromUserId, photoId);
    if (!original) return;
    const staged = stagedFile(photoId);
    await original.copy(staged, { overwrite: true });
    await moveTo('document', staged, toUserId, photoId);
  },

  async remove(userId, photoId) {
    for (const file of copiesOf(userId, photoId)) file.delete();
  },

  async list(userId) {
    const names = PLACES.map((place) => folderIn(place, userId))
      .flatMap((folder) => (folder.exists ? folder.list() : []))
      .map(({ name }) => name)
      .filter((name) => name.endsWith(EXTENSION));
    return [...new Set(names)].map((name) => name.slice(0, -EXTENSION.length));
  },
};
