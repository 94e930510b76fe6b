export { expect } from '@playwright/test';
export * from './accounts';
export * from './device';
export * from './gestures';
export * from './mail';
export { test } from './fixtures';
export { defineScene } from './scene';
export { getApiUrl } from './stackSettings';
