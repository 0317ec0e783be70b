/** By how much the app itself must enlarge text. A phone does that for it. */
export const OWN_TEXT_SCALE: number = 1;
