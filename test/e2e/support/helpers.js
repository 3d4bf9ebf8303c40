export { expect } from '@playwright/test';

export { connectSocket } from '../../stack/socketClient';
export { findGame, generateEmail, generateName } from '../../stack/users';
export * from './controls';
export * from './network';
