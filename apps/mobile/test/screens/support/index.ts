export * from './app';
export * from './fleet';
export * from './jobs';
export * from './look';
export * from './time';
export * from './touch';
