import { z } from 'zod';

import { parsePhone } from './phone';

// Each message is a key of `fields` in the `errors` namespace; the field translates it.

export const MAX_NAME_LENGTH = 80;
export const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export function requiredText(maxLength: number) {
  return z.string().trim().min(1, 'required').max(maxLength, 'too_long');
}

export const nameSchema = requiredText(MAX_NAME_LENGTH);

export const emailSchema = requiredText(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'invalid_email')
  .regex(/@.+\..+$/, 'invalid_email');

/** Accepts a French number as people type it and outputs it in E.164. */
export const phoneSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .transform(parsePhone)
  .pipe(z.string('invalid_phone'));

export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'too_long');

export const currentPasswordSchema = z
  .string()
  .min(1, 'required')
  .max(MAX_PASSWORD_LENGTH, 'too_long');
