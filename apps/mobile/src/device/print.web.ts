import { printHtml } from '@fleet-tyres/shared/print-frame';

/** Opens the browser's print dialog, which can save a PDF and names it after the page's title. */
export const sharePdf = async (html: string): Promise<void> => printHtml(html);
