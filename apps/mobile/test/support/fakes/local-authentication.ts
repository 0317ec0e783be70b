/** expo-local-authentication, where a failure resolves, and so does a second call while one is open. */
const fresh = () => ({
  hasHardware: true,
  isEnrolled: true,
  /** What the user will offer at the prompt. */
  answer: 'biometric' as 'biometric' | 'passcode' | 'cancel',
  prompts: [] as string[],
  isOpen: false,
});

export const biometrics = { ...fresh(), reset: () => Object.assign(biometrics, fresh()) };

export const localAuthenticationModule = {
  hasHardwareAsync: async () => biometrics.hasHardware,
  isEnrolledAsync: async () => biometrics.isEnrolled,
  async authenticateAsync({ promptMessage, disableDeviceFallback }) {
    if (!biometrics.isEnrolled) return { success: false, error: 'not_enrolled' };
    if (biometrics.isOpen) return { success: false, error: 'app_cancel' };
    biometrics.prompts.push(promptMessage);
    biometrics.isOpen = true;
    await Promise.resolve();
    biometrics.isOpen = false;
    const { answer } = biometrics;
    return answer === 'biometric' || (answer === 'passcode' && !disableDeviceFallback)
      ? { success: true }
      : { success: false, error: 'user_cancel' };
  },
};
