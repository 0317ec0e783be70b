/** expo-haptics. */
const fresh = () => ({
  felt: [] as string[],
  hasMotor: true,
  /** Refusals that the app left with no handler, each of which a phone reports as an error. */
  unhandled: 0,
  refused: 0,
});

export const haptics = { ...fresh(), reset: () => Object.assign(haptics, fresh()) };

function refuse() {
  const refusal = Promise.reject(new Error('A haptics engine is not available on this device'));
  const then = refusal.then.bind(refusal);
  void then(undefined, () => undefined);
  haptics.refused += 1;
  haptics.unhandled += 1;
  refusal.then = (onValue, onError) => {
    if (onError) haptics.unhandled -= 1;
    return then(onValue, onError);
  };
  return refusal;
}

function vibrate(kind) {
  if (!haptics.hasMotor) return refuse();
  haptics.felt.push(kind);
  return Promise.resolve();
}

export const hapticsModule = {
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  impactAsync: vibrate,
  notificationAsync: vibrate,
};
