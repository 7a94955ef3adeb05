import { z } from 'zod';

import { createRequiredTextField, emailField, idField } from '../engine/fields.ts';
import { API_PATH } from '../engine/protocol.ts';
import { domainField, userSchema } from '../organisation/rows.ts';

export const SESSIONS_PATH = `${API_PATH}/sessions`;
export const MIN_PASSWORD_LENGTH = 8;

const MAX_PASSWORD_LENGTH = 256;

const passwordField = z.string().max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const currentPasswordField = passwordField.min(1, 'Enter your password.');

export const newPasswordField = passwordField.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const twoStepCodeField = createRequiredTextField(40, 'Enter the code.');

/** Browsers keep the refresh token in an HttpOnly cookie. The app and the console have one each. */
const cookieField = z.enum(['app', 'console']);

export const accountNameSchema = z.strictObject({ workspace: domainField, email: emailField });

export const passwordSignInSchema = accountNameSchema.extend({ password: currentPasswordField });
export const newPasswordStepSchema = z.strictObject({ newPassword: newPasswordField });
export const twoStepCodeSchema = z.strictObject({ twoStepCode: twoStepCodeField });

/** The server keeps no state between steps: a refusal names what is missing, and the client repeats the input with it. */
export const signInSchema = accountNameSchema
  .extend({
    password: currentPasswordField.optional(),
    linkCode: z
      .string()
      .max(100)
      .optional()
      .describe('From an invitation or a password reset link. Replaces `password`.'),
    newPassword: newPasswordField.optional().describe('Answers `password_change_required`.'),
    twoStepCode: twoStepCodeField.optional().describe('From the authenticator app, or a recovery code.'),
    deviceName: z
      .string()
      .trim()
      .max(256)
      .optional()
      .describe('Defaults to what the User-Agent header says.'),
    cookie: cookieField.optional(),
  })
  .refine((input) => (input.password === undefined) !== (input.linkCode === undefined), {
    path: ['password'],
    error: 'Give either password or linkCode.',
  });

/** Names a session by its refresh token, or by the cookie that holds it. */
export const sessionReferenceSchema = z.strictObject({
  refreshToken: z.string().max(500).optional(),
  cookie: cookieField.optional(),
});

export const sessionTokensSchema = z.object({
  accessToken: z.string(),
  expiresInSeconds: z.int(),
  /** Absent when it was set as a cookie. */
  refreshToken: z.string().optional(),
  user: userSchema.extend({ workspaceId: idField }),
});

/** Shown once. It takes effect when a code from the authenticator app confirms it. */
export const twoStepSetupSchema = z.object({
  key: z.string(),
  uri: z.string().describe('The otpauth: URI of the key.'),
  qrCodeUrl: z.string().describe('A data: URL of the PNG image that encodes `uri`.'),
  recoveryCodes: z.array(z.string()),
});

export type AccountName = z.infer<typeof accountNameSchema>;
export type SessionCookie = z.infer<typeof cookieField>;
export type SignInInput = z.infer<typeof signInSchema>;
export type SessionReference = z.infer<typeof sessionReferenceSchema>;
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
export type TwoStepSetup = z.infer<typeof twoStepSetupSchema>;
