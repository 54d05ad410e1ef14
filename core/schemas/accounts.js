import * as z from 'zod';
import {
  EMAIL_CODE_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits.js';
import { getUrlError, getUrlOrigin, normalizeUrl } from '../urls.js';
import { createStringField, createTextField } from './fields.js';

export const emailField = z
  .string('Enter an email address')
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address')
  .max(MAX_EMAIL_LENGTH, `Use at most ${MAX_EMAIL_LENGTH} characters`)
  .pipe(z.email('Enter a valid email address'));

const enteredPasswordField = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const newPasswordField = z
  .string('Enter a password')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH}-digit code from the email`;
const codeField = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), CODE_MESSAGE);

export const displayNameField = createTextField({
  requiredMessage: 'Enter a name',
  maxLength: MAX_DISPLAY_NAME_LENGTH,
});

export const emailSchema = z.object({ email: emailField });
export const emailCodeSchema = z.object({ code: codeField });
export const loginSchema = emailSchema.extend({ password: enteredPasswordField });
export const passwordResetSchema = emailSchema.extend({
  code: codeField,
  password: newPasswordField,
});
export const registrationSchema = passwordResetSchema.extend({ displayName: displayNameField });
export const profileSchema = z.object({ displayName: displayNameField });
export const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordField,
  newPassword: newPasswordField,
});

export const serverAddressSchema = z.object({
  serverUrl: createStringField({ normalize: normalizeUrl, getError: getUrlError }).transform(
    getUrlOrigin,
  ),
});
