const leftovers = [];

/** Undone after the file's last test, latest first. */
export const atEnd = (undo): void => void leftovers.unshift(undo);

export async function undoLeftovers(): Promise<void> {
  for (const undo of leftovers.splice(0)) await undo();
}
