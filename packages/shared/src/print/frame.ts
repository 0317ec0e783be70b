const FRAME_ID = 'print-frame';

/**
 * Opens the browser's print dialogue for a document of its own. The frame stays until the next one
 * replaces it, because some browsers return from `print` before they have read the page.
 */
export async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.tabIndex = -1;
  frame.setAttribute('aria-hidden', 'true');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  // Firefox prints a blank page from a frame with `display: none`.
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
