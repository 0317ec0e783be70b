/** A browser's text size setting reaches no size that is given in pixels, so the app applies it. */
export const OWN_TEXT_SCALE =
  Number(getComputedStyle(document.documentElement).fontSize.replace('px', '')) / 16;
