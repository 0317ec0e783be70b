import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../sync/platform';

const EXTENSION = '.jpg';

// Worked out on each call, because an iOS update moves the documents folder.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'photos', userId);
const fileOf = (userId: string, photoId: string): File => new File(folderOf(userId), photoId + EXTENSION);
const stagedFile = (photoId: string): File => new File(Paths.cache, photoId + EXTENSION);

async function moveIn(source: File, userId: string, photoId: string): Promise<void> {
  folderOf(userId).create({ intermediates: true, idempotent: true });
  await source.move(fileOf(userId, photoId), { overwrite: true });
}

export const photoFiles: PhotoFiles = {
  keep: async (userId, photoId, temporaryUri) => moveIn(new File(temporaryUri), userId, photoId),

  async save(userId, photoId, bytes) {
    // A write can stop half way and a move cannot.
    const staged = stagedFile(photoId);
    staged.write(bytes);
    await moveIn(staged, userId, photoId);
  },

  async sizeOf(userId, photoId) {
    const file = fileOf(userId, photoId);
    return file.exists ? file.size : 0;
  },

  async read(userId, photoId) {
    // Uploading a missing file fails like a lost connection, and would be retried for ever.
    const file = fileOf(userId, photoId);
    return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : null;
  },

  async displayUri(userId, photoId) {
    const file = fileOf(userId, photoId);
    return file.exists ? file.uri : null;
  },

  async copy(fromUserId, toUserId, photoId) {
    const original = fileOf(fromUserId, photoId);
    if (!original.exists) return;
    // A copy can stop half way and a move cannot, so the copy is made in the cache.
    const staged = stagedFile(photoId);
    await original.copy(staged, { overwrite: true });
    await moveIn(staged, toUserId, photoId);
  },

  async remove(userId, photoId) {
    const file = fileOf(userId, photoId);
    if (file.exists) file.delete();
  },

  async list(userId) {
    const folder = folderOf(userId);
    const names = folder.exists ? folder.list().map(({ name }) => name) : [];
    return names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length));
  },
};
