import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { oneAtATime } from './one-at-a-time';

/** In points. Android takes its margins from the page's CSS, and iOS from here. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** The name is part of a URI, where a slash, "#" or "%" would mean something else. */
const asPdfName = (name: string): string => `${name.replace(/\.pdf$/, '').replace(/[^\w-]+/g, '-')}.pdf`;

/** Opens the share sheet. It resolves when the user cancels too, so it never proves that anything was sent. */
export const sharePdf: (html: string, fileName: string) => Promise<void> = oneAtATime(
  async (html: string, fileName: string) => {
    const printed = await printToFileAsync({ html, ...A4 });
    const named = new File(Paths.cache, asPdfName(fileName));
    await new File(printed.uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
);
