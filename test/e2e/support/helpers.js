export { expect } from '@playwright/test';

export { connectSocket, sendMessageAs } from '../../stack/socketClient';
export { findGame, generateEmail, generateName } from '../../stack/users';
export * from './controls';
export * from './network';
