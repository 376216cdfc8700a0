import { z } from 'zod';
import { LIMITS } from '../model/limits';
import { userSchema } from '../model/master-data';
import { emailSchema, uuidSchema } from '../model/primitives';

const passwordSchema = z.string().min(1).max(LIMITS.maxPasswordLength);
export const newPasswordSchema = passwordSchema.min(LIMITS.minPasswordLength);
export const SIGN_IN_CODE_LENGTH = 8;

/** `POST /auth/login`. `deviceId` names the installation; without one the session is a device of its own. */
export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  deviceId: uuidSchema.optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

/** Answers `POST /auth/login`, `POST /auth/refresh` and `POST /auth/redeem-code`. */
export const sessionResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** `POST /auth/refresh`, and `POST /auth/logout` (204). */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(500) });

/** `POST /auth/request-code` (204, whether or not the address exists). */
export const codeRequestSchema = z.object({ email: emailSchema });

/** `POST /auth/redeem-code`: sets the password with an invitation or reset code, and signs in. */
export const redeemCodeRequestSchema = signInRequestSchema.extend({
  code: z.string().min(1).max(40),
  password: newPasswordSchema,
});
export type RedeemCodeRequest = z.infer<typeof redeemCodeRequestSchema>;

/** `POST /account/password` (204; 403 `invalidCredentials` for a wrong `currentPassword`). */
export const passwordChangeRequestSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeRequest = z.infer<typeof passwordChangeRequestSchema>;

/** `POST /account/preferences`, answered with the user. */
export const preferencesRequestSchema = userSchema
  .pick({ language: true, emailNotifications: true })
  .partial()
  .strict();
export type PreferencesRequest = z.infer<typeof preferencesRequestSchema>;
