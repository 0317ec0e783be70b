/** expo-haptics. */
const fresh = () => ({ felt: [] as string[], hasMotor: true });

export const haptics = { ...fresh(), reset: () => Object.assign(haptics, fresh()) };

async function vibrate(kind) {
  if (!haptics.hasMotor) throw new Error('A haptics engine is not available on this device');
  haptics.felt.push(kind);
}

export const hapticsModule = {
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: vibrate,
  notificationAsync: vibrate,
};
