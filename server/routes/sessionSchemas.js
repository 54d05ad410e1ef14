import { collapseWhitespace, createTextField, truncateText } from '@hopword/core';
import * as z from 'zod';

const MAX_DEVICE_NAME_LENGTH = 80;

export const tokenField = z.string('Must be a string').min(1, 'Must not be empty');

// The device supplies its name, so an empty or long one is adjusted and does not block a sign-in.
const deviceNameField = z
  .string()
  .nullish()
  .transform(
    (name) => truncateText(collapseWhitespace(name ?? ''), MAX_DEVICE_NAME_LENGTH) || undefined,
  )
  .pipe(createTextField({ maxLength: MAX_DEVICE_NAME_LENGTH }).optional());

export const deviceSchema = z.object({ deviceName: deviceNameField });

export const sessionOptionsSchema = deviceSchema.extend({
  sessionType: z.enum(['token', 'cookie']).default('token'),
});
