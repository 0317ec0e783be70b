/** For system dialogs that fail when opened twice: a call made while one is open shares its outcome. */
export function oneAtATime<Args extends unknown[], Result>(
  open: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  let current: Promise<Result> | null = null;
  return (...args) =>
    (current ??= open(...args).finally(() => {
      current = null;
    }));
}
