import { hash, randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { ScaleCredentials } from '../../../domain/sensors/pairing';
import type { Database } from '../../db/connection';

/** Without the characters that are easily confused on a label. */
const SERIAL_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const SERIAL_RANDOM_LENGTH = 8;

export interface RegisteredScale extends ScaleCredentials {
  pairingCode: string;
}

export function generateSerial(prefix: string): string {
  const drawCharacter = () => SERIAL_ALPHABET[randomInt(SERIAL_ALPHABET.length)];
  return `${prefix}-${Array.from({ length: SERIAL_RANDOM_LENGTH }, drawCharacter).join('')}`;
}

export function generateSecret(): string {
  return randomBytes(32).toString('hex');
}

/** A fast hash is enough for 256 random bits. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

/** Not keyed with the server's secret, because a printed code must outlive a change of that key. */
export async function hashPairingCode(serial: string, pairingCode: string): Promise<string> {
  const digest = await promisify<string, string, number, Buffer>(scrypt)(pairingCode, serial, 32);
  return digest.toString('hex');
}

/** Only hashes are stored, so the result cannot be read again. @throws Error when `serial` is already registered */
export async function registerScale(db: Database, serial = generateSerial('HL')): Promise<RegisteredScale> {
  const secret = generateSecret();
  const pairingCode = String(randomInt(1_000_000)).padStart(6, '0');
  const inserted = await db
    .insertInto('scales')
    .values({ serial, secret_hash: hashSecret(secret), pairing_code_hash: await hashPairingCode(serial, pairingCode) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('serial')
    .executeTakeFirst();
  if (!inserted) throw new Error(`Serial ${serial} is already registered.`);
  return { serial, secret, pairingCode };
}
