export { test } from './fixtures';
export * from './helpers';
