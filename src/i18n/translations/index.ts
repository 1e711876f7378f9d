// Each export is a section of the translation keys: `chat.send` is the key "send" of `chat`.
export * from './account';
export * from './auth';
export * from './calls';
export * from './business';
export * from './chat';
export * from './common';
export * from './contacts';
export * from './directory';
export * from './errors';
export * from './media';
export * from './message-status';
export * from './places';
export * from './notifications';
export * from './profile';
export * from './provider';
export * from './safety';
export * from './settings';
