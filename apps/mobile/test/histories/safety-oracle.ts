/**
 * Every fault that someone entered is in an unresolved defect of at least its severity, unless someone who knew
 * of it repaired, lowered or rejected it, or that same fault was repaired after it was found.
 *
 * This imports nothing of the product. It goes by what people did, when they really did it, and what their
 * screen then showed.
 */
const RANK = { low: 0, medium: 1, high: 2, critical: 3 };
const CATEGORY = { cut: 'damage', bulge: 'damage', wornTread: 'tread', lowPressure: 'pressure' };

export function createOracle(trueTime: () => number) {
  const faults = [];
  const decisions = new Map();
  const earlierCorrections = new Set();

  /** `source` is "report" or "reading", and `id` is the report's or the inspection's. */
  const found = (user, fault) => void faults.push({ userId: user.id, at: trueTime(), ...fault });

  function decided(user, request, shown) {
    const { id, action, changes } = request;
    const confirmed = shown.events.filter((event) => !shown.unsentEventIds?.includes(event.id));
    const saw = new Set([
      shown.id,
      shown.automatic && shown.inspectionId,
      ...shown.events.flatMap((event) => [event.id, event.inspectionId]),
      ...confirmed.map((event) => event.action === 'merged' && event.relatedDefectId),
    ]);
    decisions.set(id, { ...request, userId: user.id, at: trueTime(), shown, saw });
    if (action === 'reopen') found(user, { source: 'reopen', id, severity: 'low' });
    if (RANK[changes?.severity] > RANK[shown.severity])
      found(user, { source: 'rise', id, severity: changes.severity });
  }

  /** A report comes back from a restore as it then stood, so the corrections that it had still count. */
  function beforeRestore({ defects }) {
    for (const { id, action, applied } of defects.flatMap(({ events }) => events))
      if (applied && action === 'amend' && decisions.has(id)) earlierCorrections.add(decisions.get(id));
  }

  function lostFaults({ defects, inspections }) {
    const defectWith = (id) => defects.find((defect) => defect.id === id);
    const appliedTo = ({ events }) =>
      events.flatMap(({ id, action, applied }) =>
        applied && decisions.get(id)?.action === action ? decisions.get(id) : [],
      );

    /** The defect that the fault went into, and the id by which a reader of that defect sees it. */
    function homeOf({ source, id, positionCode }) {
      if (source === 'report') return [defectWith(id), id];
      if (source === 'reading') {
        const readings = inspections.find((inspection) => inspection.id === id)?.readings;
        const { defectId } = readings?.find((reading) => reading.positionCode === positionCode) ?? {};
        return [readings && (defectWith(defectId) ?? { events: [] }), id];
      }
      // An action's note is its id, and a rise that finds its defect closed makes a new one of that note.
      const raisedAgain = defects.find(({ description }) => description.startsWith(id));
      if (raisedAgain) return [raisedAgain, raisedAgain.id];
      const counts = (event) =>
        event.id === id && event.action !== 'note' && (source === 'rise' || event.applied);
      return [defects.find(({ events }) => events.some(counts)), id];
    }

    /** From a defect to the one that it was rejected as a duplicate of, and so on. */
    function chainFrom(defect, before = []) {
      const next = defectWith(appliedTo(defect).find(({ duplicateOf }) => duplicateOf)?.duplicateOf);
      return next && !before.includes(next) ? chainFrom(next, [...before, defect]) : [...before, defect];
    }

    const arrived = faults.flatMap((fault) => {
      const [home, mark] = homeOf(fault);
      return home ? { ...fault, mark, chain: chainFrom(home) } : [];
    });

    const showed = ({ shown, saw }, { chain, mark }) =>
      chain.some(({ id }, index) => id === shown.id && saw.has(chain[index - 1]?.id ?? mark));

    function knew({ userId, at, shown }, fault) {
      // A rise says nothing but how severe the defect is.
      const isRepeat = shown.events.some(
        (event) => event.userId === fault.userId && event.changes?.severity === fault.severity,
      );
      if (
        fault.source === 'rise' &&
        (at >= fault.at || isRepeat) &&
        RANK[shown.severity] >= RANK[fault.severity]
      )
        return true;
      const isTheirs = (earlier) => earlier.userId === userId && earlier.at <= at;
      return isTheirs(fault) || [...decisions.values()].some((each) => isTheirs(each) && showed(each, fault));
    }

    function mends(decision, fault) {
      const { action, repair, at, shown } = decision;
      if (action !== 'resolve' || repair?.outcome === 'no_fault' || at < fault.at) return false;
      if (fault.source === 'rise') return RANK[shown.severity] >= RANK[fault.severity];
      const known = arrived.filter((other) => other.kind && showed(decision, other));
      const isOnTyre = ({ registration, positionCode }) =>
        registration === fault.registration && positionCode === fault.positionCode;
      const wasMovedThere = ({ chain }) => chain[0].id === shown.id && isOnTyre(shown);
      if (known.some((other) => other.kind === fault.kind && (isOnTyre(other) || wasMovedThere(other))))
        return true;
      // A cut is not a bulge, but tread and pressure can each fail in only one way.
      const words = `${shown.fault} ${shown.description}`;
      const isOtherDamage = shown.category === 'damage' && /cut|bulge/i.test(words);
      const isOfThatKind =
        new RegExp(fault.kind, 'i').test(words) ||
        (shown.category === CATEGORY[fault.kind] && !isOtherDamage);
      return isOnTyre(shown) && (repair?.outcome === 'replaced' || isOfThatKind);
    }

    function isAccountedFor(fault) {
      const isOnChain = ({ defectId }) => fault.chain.some(({ id }) => id === defectId);
      const applied = [...fault.chain.flatMap(appliedTo), ...[...earlierCorrections].filter(isOnChain)];
      const knowing = applied.filter((decision) => knew(decision, fault));
      const closes = ({ action, duplicateOf }) =>
        action === 'resolve' || (action === 'reject' && !duplicateOf);
      if (knowing.some(closes) || applied.some((decision) => mends(decision, fault))) return true;

      const { status, severity, registration } = fault.chain.at(-1);
      // Someone's own earlier word may have been on another phone than the one that they now look at.
      const lowered = knowing.filter(
        ({ changes, shown, userId, at }) =>
          changes?.severity &&
          (RANK[changes.severity] < RANK[shown.severity] || (userId === fault.userId && at > fault.at)),
      );
      const least = Math.min(RANK[fault.severity], ...lowered.map(({ changes }) => RANK[changes.severity]));
      const isOnVehicle =
        (fault.registration ?? registration) === registration ||
        knowing.some(({ changes }) => changes?.vehicleId);
      return ['open', 'acknowledged'].includes(status) && RANK[severity] >= least && isOnVehicle;
    }

    return arrived.filter((fault) => !isAccountedFor(fault));
  }

  function check(stored) {
    const [lost] = lostFaults(stored);
    if (!lost) return;
    const { chain, ...fault } = lost;
    const histories = chain.map(({ status, severity, events }) => {
      const told = events.map(
        ({ action, applied, userName }) => `${userName} ${action}${applied ? '' : ' (late)'}`,
      );
      return `${status}, ${severity}: ${told.join(', ')}`;
    });
    throw new Error(`A fault went missing: ${JSON.stringify(fault)}\n${histories.join('\n')}`);
  }

  return { found, decided, beforeRestore, check, faultCount: () => faults.length };
}
