// Without joi, so that the sign-in page does not wait for it. `account.ts` builds the server's schemas from these.

export const SIGN_IN_CODE_LENGTH = 6;

// Joi's own email rule needs TextEncoder and a TLD list, which the phone build lacks.
export const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9\u00e0-\u024f-]+(\.[a-z0-9\u00e0-\u024f-]+)+$/;
export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export class SignInInputError extends Error {}

/** @throws SignInInputError */
export function parseEmail(text: string): string {
  const email = text.trim().toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) throw new SignInInputError('email is malformed.');
  return email;
}

/** @throws SignInInputError */
export function parseSignInCode(text: string): string {
  const code = text.replace(/\s/g, '');
  if (!SIGN_IN_CODE_PATTERN.test(code)) throw new SignInInputError(`code must be ${SIGN_IN_CODE_LENGTH} digits.`);
  return code;
}
