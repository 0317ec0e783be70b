import { File, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Workspace } from '../sync/contract';

/**
 * iOS cuts the app's own uploads seconds after the user leaves it, so the system is given the queued photos
 * until `signal` ends that. Its replies are not read: the outbox confirms each photo later, by its id.
 */
export function handPhotosToSystem(address: string, workspace: Workspace, signal: AbortSignal): void {
  const token = workspace.accessToken();
  if (Platform.OS !== 'ios' || token === null) return;
  const headers = { Authorization: `Bearer ${token}` };

  async function upload(id: string): Promise<void> {
    const uri = await workspace.localPhotoUri(id);
    if (uri === null) return;
    await new File(uri).upload(`${address}/photos`, {
      sessionType: 'background',
      uploadType: UploadType.MULTIPART,
      parameters: { id },
      fieldName: 'file',
      mimeType: 'image/jpeg',
      headers,
      signal,
    });
  }

  for (const { photoId, state } of workspace.outbox.get()) {
    if (photoId && (state === 'waiting' || state === 'sending')) upload(photoId).catch(() => undefined);
  }
}
