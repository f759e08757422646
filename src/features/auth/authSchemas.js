import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;

export const NEW_PASSWORD_HINT = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

const email = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter your email address.' }));
const password = z.string().min(1, 'Enter your password.');
const newPassword = z.string().min(MIN_PASSWORD_LENGTH, NEW_PASSWORD_HINT);
const code = z.string().trim().min(1, 'Enter the code from the email.');

export const signInSchema = z.object({ email, password });
export const registrationSchema = z.object({ email, password: newPassword });
export const resetRequestSchema = z.object({ email });
export const resetConfirmationSchema = z.object({ code, newPassword });
export const passwordChangeSchema = z.object({ password, newPassword });
export const accountDeletionSchema = z.object({ password });
