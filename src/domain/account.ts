import Joi from 'joi';
import type { Language } from './language';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH, SIGN_IN_CODE_PATTERN } from './sign-in-input';

export interface User {
  id: string;
  email: string;
  displayName: string;
  locale: Language;
  createdAt: number;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignInResponse extends Tokens {
  user: User;
  /** Answers `previousUserId`. When true, the device must delete that user's records instead of adopting them. */
  isPreviousAccountDeleted?: boolean;
}

export const emailSchema = Joi.string().trim().lowercase().max(MAX_EMAIL_LENGTH).pattern(EMAIL_PATTERN).required();
export const signInCodeSchema = Joi.string().replace(/\s/g, '').pattern(SIGN_IN_CODE_PATTERN).required();
