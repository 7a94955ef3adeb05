import { z } from 'zod';

import { emailField, idField } from '../engine/fields.ts';
import { API_PATH } from '../engine/protocol.ts';
import { domainField, userSchema } from './rows.ts';

export const SESSIONS_PATH = `${API_PATH}/sessions`;

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const passwordField = z.string().max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordField = passwordField.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

/** Browsers keep the refresh token in an HttpOnly cookie. The app and the console have one each. */
const cookieField = z.enum(['app', 'console']);

export const signInSchema = z.strictObject({
  workspace: domainField,
  email: emailField,
  password: passwordField.min(1, 'Enter your password.'),
  cookie: cookieField.optional(),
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

export type SessionCookie = z.infer<typeof cookieField>;
export type SignInInput = z.infer<typeof signInSchema>;
export type SessionReference = z.infer<typeof sessionReferenceSchema>;
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
