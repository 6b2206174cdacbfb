import Joi from 'joi';
import type { Language } from './language';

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

// Joi's own email rule needs TextEncoder and a TLD list, which the phone build lacks.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9\u00e0-\u024f-]+(\.[a-z0-9\u00e0-\u024f-]+)+$/;

export const emailSchema = Joi.string().trim().lowercase().max(254).pattern(EMAIL_PATTERN).required();

export const SIGN_IN_CODE_LENGTH = 6;
export const signInCodeSchema = Joi.string().replace(/\s/g, '').length(SIGN_IN_CODE_LENGTH).pattern(/^\d+$/).required();
