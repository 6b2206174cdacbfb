import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import type { Language } from '../../../domain/language';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/sign-in-input';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { consumeQuota, refundQuota } from '../../db/rate-counters';
import { HttpError } from '../../http/http-error';
import { signMessage } from '../../signatures';
import { SIGN_IN_MAIL } from '../../text/sign-in-mail';

const CODE_VALID_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILED_ATTEMPTS_PER_DAY = 20;

function hashCode({ settings }: ServerContext, email: string, code: string): string {
  return signMessage(settings.secret, ['signInCode', email, code]);
}

export async function sendSignInCode(
  context: ServerContext,
  { email, language, networkAddress }: { email: string; language: Language; networkAddress: string },
): Promise<void> {
  const { rateLimits } = context.settings;
  await consumeQuota(context, {
    name: 'sign-in mails per network address',
    subject: networkAddress,
    max: rateLimits.codeMailsPerHourPerAddress,
    windowMs: HOUR_MS,
  });
  await consumeQuota(context, {
    name: 'sign-in mails per email',
    subject: email,
    max: rateLimits.codeMailsPerHourPerEmail,
    windowMs: HOUR_MS,
  });

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    email,
    code_hmac: hashCode(context, email, code),
    attempt_count: 0,
    expires_at: new Date(Date.now() + CODE_VALID_MINUTES * MINUTE_MS),
  };
  await context.db
    .insertInto('sign_in_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
    .execute();

  try {
    await context.services.mailer.sendMail({ to: email, ...SIGN_IN_MAIL[language](code, CODE_VALID_MINUTES) });
  } catch (error) {
    context.log.error({ err: error }, 'Sending a sign-in mail failed');
    throw new HttpError(424, 'mailFailed', 'The mail server did not accept the message for this email.');
  }
}

/** Consumes the code. @throws HttpError when it is wrong, expired, used or out of attempts */
export async function verifySignInCode(context: ServerContext, email: string, code: string): Promise<void> {
  const quota = { name: 'wrong codes per email', subject: email, max: MAX_FAILED_ATTEMPTS_PER_DAY, windowMs: DAY_MS };
  await consumeQuota(context, quota);

  // One statement counts the attempt and, on a match, uses up the remaining ones: concurrent requests cannot race.
  const isMatch = sql<boolean>`code_hmac = ${hashCode(context, email, code)}`;
  const attempt = await context.db
    .updateTable('sign_in_codes')
    .set({ attempt_count: sql`case when ${isMatch} then ${MAX_ATTEMPTS_PER_CODE} else attempt_count + 1 end` })
    .where('email', '=', email)
    .where('attempt_count', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expires_at', '>', new Date())
    .returning(isMatch.as('isMatch'))
    .executeTakeFirst();
  if (!attempt) throw new HttpError(401, 'codeExpired', 'No valid code exists for this email. Request a new one.');
  if (!attempt.isMatch) throw new HttpError(401, 'wrongCode', 'The code does not match.');
  await refundQuota(context, quota);
}
