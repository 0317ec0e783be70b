import { derivedId } from '@fleet-tyres/shared';

interface Item {
  id: string;
  kind: string;
  state: string;
  payload: { input?: { vehicleId?: string } };
}

/** An item that was "sent" waited for a pull. It is sent once more, and the reply brings its effects. */
const STATES: Partial<Record<string, string>> = { failed: 'retrying', sent: 'waiting' };

function addedToPayload({ id, kind, payload }: Item, items: Item[]): object {
  if (kind === 'defect') return { vehicleId: payload.input?.vehicleId };
  if (kind !== 'event') return {};
  return { otherVehicleIds: [], isSilent: items.some((other) => derivedId(other.id, 'acknowledge') === id) };
}

export const toFormat2 = {
  work(record: { items?: Item[] }): object {
    if (!record.items) return record;
    // Sent again, a removal could archive a vehicle that someone has restored since.
    const items = record.items.filter(({ kind, state }) => kind !== 'removeVehicle' || state !== 'sent');
    return {
      items: items.map((item) => ({
        ...item,
        state: STATES[item.state] ?? item.state,
        payload: { ...item.payload, ...addedToPayload(item, items) },
      })),
    };
  },
};
