/** The native app is upgraded by whatever installed it. */
export function watchForUpgrades(): void {}

export const holdUpgrade = (): (() => void) => () => undefined;
