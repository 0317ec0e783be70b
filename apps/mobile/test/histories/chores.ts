/** What people do to vehicles, schedules and the outbox in a random history. */
import { settle } from '../sync/support/manual-clock';
import { isSignedIn, signIn, unlessRefused } from './upsets';
import { pick } from './work';

export const CHORES = {
  async manage({ app, claim, yard, user, vehicleFor, ledger }, a, b, c) {
    const vehicle = vehicleFor(a);
    if (!vehicle || user.role !== 'manager') return;
    const save = (input) => app.saveVehicle(input).catch(unlessRefused('registration_used'));
    if (b % 3 === 0) return save({ ...vehicle, fleetNumber: String(c) });
    if (b % 3 === 1) return save(yard.vehicleNamed(`NEW${c % 2}`));
    // A date that the vehicle already has would add nothing.
    const dueDate = new Date(Date.UTC(2027, 2, 10 + ledger.claims.length)).toISOString().slice(0, 10);
    const schedule = { id: yard.newId(), vehicleId: vehicle.id, dueDate, assigneeId: user.id };
    await claim({ kind: 'schedule', id: schedule.id, photoIds: [] }, () => app.addSchedules([schedule]));
  },
  removeVehicle({ app, user }, a) {
    const vehicle = pick(app.vehicles.get(), a);
    if (!vehicle || user.role !== 'manager') return;
    const isClashing = app.outbox.get().some(({ id, state }) => id === vehicle.id && state === 'failed');
    return app.removeVehicle(vehicle.id).catch(unlessRefused(...(isClashing ? ['invalid'] : [])));
  },
  discard({ app, phone, ledger }, a) {
    const entry = pick(
      app.outbox.get().filter(({ canDiscard }) => canDiscard),
      a,
    );
    if (!entry) return;
    ledger.discarding(phone, entry.id);
    return app.discard(entry.id);
  },
  retry({ app }, a) {
    const entry = pick(
      app.outbox.get().filter(({ state }) => state === 'failed'),
      a,
    );
    return entry && app.retry(entry.id);
  },
  /** A manager takes the phone, and sends what others left on it. */
  async adopt({ phone, yard, ledger }) {
    await phone.sessions.signOut();
    phone.link.clearFaults();
    await signIn(phone, yard.manager);
    // A later step may have had its turn meanwhile.
    if (!isSignedIn(phone)) return;
    const { app } = phone;
    for (const { userId, adoptableDefects, adoptableExtras } of app.stranded.get()) {
      if (adoptableDefects + adoptableExtras === 0) continue;
      ledger.adopting(phone, userId, app.me.get().user);
      await app.adoptDefects(userId);
      await settle();
    }
  },
};

/**
 * Three things are refused for good, and wait with their reason until they are discarded: an edit of a deleted
 * vehicle, a correction of an adopted report, and work on a record that a restore undid and nothing made again.
 */
export async function discardOrphans({ yard, ledger }, phone) {
  function isOrphan({ id, title, canDiscard, reason, defectId, photoId }) {
    if (!canDiscard || photoId || id === defectId) return false;
    if (!defectId)
      return reason === 'No such record' && (title.startsWith('Changes to') || ledger.restores() > 0);
    const report = ledger.claims.find((claim) => claim.id === defectId);
    if (report?.authorIds.length > 1) return true;
    return ledger.restores() > 0 && !yard.defect(defectId) && !(report && ledger.owed(report).length > 0);
  }
  for (let orphan; (orphan = phone.app.outbox.get().find(isOrphan)); await settle()) {
    ledger.discarding(phone, orphan.id);
    await phone.app.discard(orphan.id);
  }
}
