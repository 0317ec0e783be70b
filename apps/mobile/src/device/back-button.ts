/** React Navigation and Modal hear a phone's Back by themselves. */
export const watchBackButton =
  (_goBack: () => boolean): (() => void) =>
  () =>
    undefined;
