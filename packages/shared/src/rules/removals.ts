/** One tyre change can be recorded by an inspection and by several repairs. It counts once. */
import { groupBy } from 'es-toolkit';
import { DAY_MS } from './days';
import { compareText } from './queue';

export interface Removal<Tread = number | null> {
  vehicleId: string;
  positionCode: string | null;
  at: string;
  treadMm: Tread;
}

type Replacement = Removal & { raisedAt: string };

const tyreOf = ({ vehicleId, positionCode }: Removal): string => `${vehicleId}/${positionCode}`;

const isMeasured = <Item extends Removal>(removal: Item): removal is Item & Removal<number> =>
  removal.treadMm !== null;

/**
 * The removals that have a tread. A replacement is left out if that tyre's removal was already recorded while
 * its defect was open: by another repair, or by an inspection, give or take a day.
 */
export function distinctRemovals(
  marked: readonly Removal[],
  replacements: readonly Replacement[],
): Removal<number>[] {
  const inspected = marked.filter(isMeasured);
  const inspectedAt = groupBy(inspected, tyreOf);
  const inOrder = replacements.filter(isMeasured).sort((a, b) => compareText(a.at, b.at));

  const isNew = (replacement: Replacement, index: number, ofTyre: Replacement[]): boolean => {
    const [opened, closed] = [Date.parse(replacement.raisedAt), Date.parse(replacement.at)];
    const isWhileOpen = ({ at }: Removal, margin: number): boolean =>
      Date.parse(at) >= opened - margin && Date.parse(at) <= closed + margin;
    const isRepeat =
      ofTyre.slice(0, index).some((earlier) => isWhileOpen(earlier, 0)) ||
      inspectedAt[tyreOf(replacement)]?.some((removal) => isWhileOpen(removal, DAY_MS));
    return !replacement.positionCode || !isRepeat;
  };
  return [...inspected, ...Object.values(groupBy(inOrder, tyreOf)).flatMap((ofTyre) => ofTyre.filter(isNew))];
}
