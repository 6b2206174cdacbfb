import type { FastifyRequest } from 'fastify';
import Joi from 'joi';
import { LRUCache } from 'lru-cache';
import { normalizeSerial, type ScaleCredentials, SERIAL_PATTERN } from '../../../domain/sensors/pairing';
import { normalizeReading, type ReadingInput } from '../../../domain/sensors/reading';
import { MINUTE_MS } from '../../../domain/time';
import type { ServerContext } from '../../context';
import { QueryBatcher } from '../../db/query-batcher';
import { HttpError } from '../../http/http-error';
import type { Router } from '../../http/router';
import { beepBodySchema, mapVendorFields, nativeBodySchema, thingsStackBodySchema } from './ingest-formats';
import { storeUploads, type Upload } from './reading-writer';

const MAX_UPLOAD_BYTES = 4 * 1024 * 1024;
const MAX_SECRET_LENGTH = 200;
/** Logging a request would cost more than storing its reading, and a scale needs no browser headers. */
const ROUTE_OPTIONS = { logLevel: 'warn', compress: false, config: { skipsBrowserHeaders: true } } as const;

const beepParams = Joi.object<{ serial: string }>({ serial: Joi.string().required() });
const thingsStackParams = Joi.object<{ serial: string; deviceId: string }>({
  serial: Joi.string().required(),
  deviceId: Joi.string().required(),
});

function getHeader({ headers }: Pick<FastifyRequest, 'headers'>, name: string): string {
  return String(headers[name] ?? '');
}

/** Counts in this process. The key includes the secret, so that a stranger cannot use up a scale's allowance. */
function createUploadLimiter(maxPerMinute: number): (credentials: ScaleCredentials) => void {
  const uploadCounts = new LRUCache<string, number>({ max: 20_000, ttl: MINUTE_MS, noUpdateTTL: true });
  return ({ serial, secret }) => {
    const key = `${serial} ${secret}`;
    const uploadCount = (uploadCounts.get(key) ?? 0) + 1;
    uploadCounts.set(key, uploadCount);
    if (uploadCount > maxPerMinute) {
      throw new HttpError(429, 'rateLimited', `Limit reached: ${maxPerMinute} uploads per scale in 60 s.`);
    }
  };
}

export function registerIngestRoutes(router: Router, { pool, settings }: ServerContext): void {
  // Group commit: the uploads that arrive during one commit share the next.
  const uploadBatcher = new QueryBatcher((uploads: Upload[]) => storeUploads(pool, uploads));
  const countUpload = createUploadLimiter(settings.rateLimits.uploadsPerMinutePerScale);
  const createNotPairedError = () => new HttpError(404, 'notFound', 'The serial is unknown or not paired with a hive.');

  async function ingestReadings(rawSerial: string, secret: string, inputs: ReadingInput[]) {
    const serial = normalizeSerial(rawSerial);
    if (!serial || !secret || secret.length > MAX_SECRET_LENGTH) {
      throw new HttpError(401, 'unauthorized', 'The request lacks a valid serial and secret.');
    }
    if (!SERIAL_PATTERN.test(serial)) throw createNotPairedError();
    countUpload({ serial, secret });
    const outcome = await uploadBatcher.submitInput({ serial, secret, readings: inputs.map(normalizeReading) });
    if (outcome === 'notPaired') throw createNotPairedError();
    if (outcome === 'wrongSecret') throw new HttpError(401, 'unauthorized', `Wrong secret for scale ${serial}.`);
    if (outcome === 'suspended') {
      const maxReadings = settings.rateLimits.readingsPer30DaysPerAccount;
      throw new HttpError(429, 'rateLimited', `Limit reached: ${maxReadings} readings per account in 30 days.`);
    }
    return { accepted: inputs.length };
  }

  router.post(
    '/ingest',
    { ...ROUTE_OPTIONS, bodyLimit: MAX_UPLOAD_BYTES, schema: { body: nativeBodySchema } },
    async (request) => {
      const serial = getHeader(request, 'x-device-serial');
      if (
        serial &&
        request.body.some((input) => input.serial && normalizeSerial(input.serial) !== normalizeSerial(serial))
      ) {
        throw new HttpError(400, 'invalidRequest', '"serial" differs from the X-Device-Serial header.');
      }
      return ingestReadings(serial, getHeader(request, 'x-device-secret'), request.body);
    },
  );

  router.post(
    '/ingest/beep/:serial',
    { ...ROUTE_OPTIONS, schema: { params: beepParams, body: beepBodySchema } },
    ({ params, body }) => ingestReadings(params.serial, body.key ?? '', mapVendorFields(Date.now(), body)),
  );

  router.post(
    '/ingest/things-stack/:serial/:deviceId',
    { ...ROUTE_OPTIONS, schema: { params: thingsStackParams, body: thingsStackBodySchema } },
    (request) => {
      const { params, body } = request;
      // A webhook delivers the messages of every device of its application.
      const isFromScale = body.end_device_ids.device_id === params.deviceId;
      const inputs = isFromScale ? mapVendorFields(body.received_at, body.uplink_message?.decoded_payload) : [];
      return ingestReadings(params.serial, getHeader(request, 'x-device-secret'), inputs);
    },
  );
}
