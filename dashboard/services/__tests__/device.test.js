import { devices } from '@playwright/test';
import { expect, it } from 'vitest';
import { describeDevice } from '../device.js';

it.each([
  ['Desktop Chrome', 'Chrome on Windows', false],
  ['Desktop Edge', 'Edge on Windows', false],
  ['Desktop Firefox', 'Firefox on Windows', false],
  ['Desktop Safari', 'Safari on macOS', false],
  ['iPhone 15', 'Safari on iOS', true],
  ['Pixel 7', 'Chrome on Android', true],
])('describes %s as %s', (deviceId, name, isMobile) => {
  expect(describeDevice(devices[deviceId].userAgent)).toEqual({ name, isMobile });
});
