/** What the sync engine is handed. It knows nothing of React, Expo or the browser. */
import type { Connect, PhotoFile } from '@fleet-tyres/shared';

/** AsyncStorage's shape. Only a single `setItem` is atomic, and any call may reject. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  removeItem(key: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Photos that the phone must keep, by owner and id. No URI is ever stored, since folders move. */
export interface PhotoFiles {
  /** Moves a prepared JPEG out of the cache. Afterwards it is there whole, or the call has rejected. */
  keep: (userId: string, photoId: string, temporaryUri: string) => Promise<void>;
  /** Stores a downloaded photo, whole or not at all. */
  save: (userId: string, photoId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** The server has this photo too, so the system may now delete it, and leaves it out of backups. */
  markSpare: (userId: string, photoId: string) => Promise<void>;
  /** In bytes. 0 if the file is gone. */
  sizeOf: (userId: string, photoId: string) => Promise<number>;
  /** For upload. Null if the file is gone. */
  read: (userId: string, photoId: string) => Promise<PhotoFile | null>;
  /** For display. Null if the file is gone. */
  displayUri: (userId: string, photoId: string) => Promise<string | null>;
  copy: (fromUserId: string, toUserId: string, photoId: string) => Promise<void>;
  /** Succeeds if the file is already gone. */
  remove: (userId: string, photoId: string) => Promise<void>;
  list: (userId: string) => Promise<string[]>;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** A rejected `read` means "try again". Only null means that there are no tokens. */
export interface TokenStore {
  read(userId: string): Promise<Tokens | null>;
  write(userId: string, tokens: Tokens): Promise<void>;
  remove(userId: string): Promise<void>;
}

export interface Clock {
  /** The phone's own idea of the time, which may be wrong and may jump. */
  now(): number;
  /** Runs `task` once, that long from now whatever `now` does. Returns a function that cancels it. */
  after(ms: number, task: () => void): () => void;
}

export interface Platform {
  store: KeyValueStore;
  photos: PhotoFiles;
  tokens: TokenStore;
  clock: Clock;
  newId(): string;
  connect: Connect;
}
