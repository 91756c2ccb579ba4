export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { goOffline, goOnline, openAs } from './app';
export { test, testWithOwnServer } from './fixtures';
export { createAccount, createJudge, createLifter, PASSWORD, Person, uniqueName } from './people';
export { DESKTOP, PHONE, screenshots } from './screenshots';
export { LocalServer } from './server';
