/** expo-background-task and expo-task-manager. A task must be defined before it is registered. */
const defined = new Map();

const fresh = () => ({ registered: new Map(), expiryListeners: new Set<() => void>() });

export const background = {
  ...fresh(),
  reset: () => Object.assign(background, fresh()),
  /** The system's turn comes. Resolves with each registered task's result. */
  wake: () => Promise.all([...background.registered.keys()].map((name) => defined.get(name)())),
  /** iOS takes the time back. */
  expire: () => background.expiryListeners.forEach((listener) => listener()),
};

export const taskManagerModule = { defineTask: (name, task) => void defined.set(name, task) };

export const backgroundTaskModule = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    if (!background.registered.has(name)) background.registered.set(name, options);
  },
  unregisterTaskAsync: async (name) => void background.registered.delete(name),
  addExpirationListener(listener) {
    background.expiryListeners.add(listener);
    return { remove: () => background.expiryListeners.delete(listener) };
  },
};
