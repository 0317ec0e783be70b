/** expo-print, which defaults to US Letter, and expo-sharing, with Android's rules. */
import { files } from './file-system';

const fresh = () => ({
  /** `{ name, mimeType, html, width, height }` for each file that reached the share sheet. */
  shared: [],
  isOpen: false,
});

export const shareSheet = { ...fresh(), reset: () => Object.assign(shareSheet, fresh()) };

export const printModule = {
  printToFileAsync: async ({ html, width = 612, height = 792 }) => ({
    uri: files.addToCache({ html, width, height }, 'pdf'),
  }),
};

export const sharingModule = {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://') || !files.contents.has(uri)) throw new Error(`Cannot share ${uri}`);
    if (shareSheet.isOpen) throw new Error('Another share request is being processed now');
    shareSheet.shared.push({ name: uri.split('/').at(-1), mimeType, ...files.contents.get(uri) });
    shareSheet.isOpen = true;
    await Promise.resolve();
    shareSheet.isOpen = false;
  },
};
