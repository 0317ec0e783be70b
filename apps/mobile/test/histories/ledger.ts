/**
 * What a history has been promised. A claim is a capture that was tried, and `isSaved` once the phone said so.
 * Its `authorIds` are its author's and that of any manager who has adopted it.
 */
const idsOf = ({ id, photoIds }): string[] => [id, ...photoIds];

/** Each capture's unsent items. This reads storage itself, not what the engine believes. */
export const capturesOn = ({ platform }) =>
  [...platform.records]
    .filter(([key]) => key.includes('/work/'))
    .map(([key, text]) => {
      const { items = [] } = JSON.parse(text).value;
      return { userId: key.split('/')[1], items, ids: items.map(({ id }) => id) };
    });

export const hasUsed = ({ platform }, userId: string): boolean =>
  platform.records.has(`v1/${userId}/profile`);

function mustGiveBack(stored: string, id: string, holderId: string): boolean {
  let isOwed = false;
  JSON.parse(stored, (_, value) => {
    isOwed ||= value?.id === id && (value.action !== 'note' || (value.userId ?? holderId) === holderId);
    return value;
  });
  return isOwed;
}

export function createLedger(phones, idsOnServer: () => Set<string>) {
  const claims = [];
  const arrived = new Set<string>();
  const givenUp = new Set<string>();
  const filledUp = new Set<object>();
  let restores = 0;

  const hasOtherPhone = ({ phone, authorIds }): boolean =>
    phones.some((other) => other !== phone && authorIds.some((id) => hasUsed(other, id)));

  // A restore loses a sent photo that a full phone deleted, or that is not where its record comes back from.
  const mayBeLost = (claim, id: string): boolean =>
    restores > 0 &&
    claim.photoIds.includes(id) &&
    arrived.has(id) &&
    (filledUp.has(claim.phone) || hasOtherPhone(claim) || claim.authorIds.length > 1);

  return {
    claims,
    async claim(phone, user, capture, save) {
      const claimed = { ...capture, phone, role: user.role, authorIds: [user.id], isSaved: false };
      claims.push(claimed);
      await save();
      claimed.isSaved = true;
    },
    /** The ids of a saved claim that nobody has chosen to give up. */
    owed: (claim): string[] =>
      claim.isSaved ? idsOf(claim).filter((id) => !givenUp.has(id) && !mayBeLost(claim, id)) : [],
    filledUp: (phone) => void filledUp.add(phone),

    noteArrivals: () => idsOnServer().forEach((id) => arrived.add(id)),
    /** At some time. A restore may have taken it away again. */
    hasArrived: (id: string) => arrived.has(id),

    /** A photo goes alone. Anything else takes its capture with it, and a report the actions on it. */
    discarding(phone, itemId: string) {
      if (claims.some(({ photoIds }) => photoIds.includes(itemId))) return void givenUp.add(itemId);
      const { ids } = capturesOn(phone).find((capture) => capture.ids.includes(itemId));
      const gone = claims.filter(
        (claim) => claim.phone === phone && (ids.includes(claim.id) || claim.defectId === itemId),
      );
      for (const id of [itemId, ...gone.flatMap(idsOf)]) givenUp.add(id);
    },

    adopting(phone, userId: string, manager) {
      const left = capturesOn(phone).flatMap((capture) => (capture.userId === userId ? capture.ids : []));
      for (const claim of claims)
        if (idsOf(claim).some((id) => left.includes(id))) claim.authorIds.push(manager.id);
    },

    /**
     * Phones give back faults and the work on them. They give no schedule, no note that has left them or that
     * they know only as someone else's, and nothing that they were too full to keep.
     */
    restored() {
      restores += 1;
      const kept = idsOnServer();
      const isHeld = ({ phone, id, authorIds }) =>
        [...phone.platform.records].some(
          ([key, text]) =>
            authorIds.includes(key.split('/')[1]) &&
            !key.endsWith('/notices') &&
            mustGiveBack(text, id, key.split('/')[1]),
        );
      for (const claim of claims.filter(({ id }) => arrived.has(id) && !kept.has(id)))
        if (
          claim.kind === 'schedule' ||
          ((claim.kind === 'event' || filledUp.has(claim.phone)) && !isHeld(claim))
        )
          for (const id of idsOf(claim)) givenUp.add(id);
      // Another's defect leaves an inspector's phone when it closes, with their photos, and may then be reopened.
      for (const { phone, authorIds, photoIds } of claims.filter(
        ({ kind, role }) => kind === 'event' && role === 'inspector',
      ))
        for (const id of photoIds)
          if (arrived.has(id) && !kept.has(id) && !phone.platform.files.has(`${authorIds[0]}/${id}`))
            givenUp.add(id);
    },
    restores: () => restores,
  };
}
