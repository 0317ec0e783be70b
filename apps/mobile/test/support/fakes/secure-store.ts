/** expo-secure-store, with the iOS keychain's rules. */
const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const fresh = () => ({
  items: new Map<string, { value: string; isReadableLocked: boolean }>(),
  screen: 'unlocked' as 'unlocked' | 'locked' | 'lockedSinceRestart',
});

export const keychain = { ...fresh(), reset: () => Object.assign(keychain, fresh()) };

function check(key, isReadableLocked) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
  if (keychain.screen === 'lockedSinceRestart' || (keychain.screen === 'locked' && !isReadableLocked)) {
    throw new Error('User interaction is not allowed');
  }
}

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getItemAsync(key) {
    const item = keychain.items.get(key);
    check(key, item?.isReadableLocked ?? true);
    return item?.value ?? null;
  },
  async setItemAsync(key, value, options) {
    const isReadableLocked = options?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    check(key, isReadableLocked);
    if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large');
    keychain.items.set(key, { value, isReadableLocked });
  },
  async deleteItemAsync(key) {
    check(key, true);
    keychain.items.delete(key);
  },
};
