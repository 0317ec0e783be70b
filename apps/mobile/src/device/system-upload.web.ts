/** In a browser, the service worker takes over the whole outbox instead. */
export function handPhotosToSystem(): void {}
