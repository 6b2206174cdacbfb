import decodeQr from 'qr/decode.js';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../../src/domain/time';
import { downloadFile } from '../support/downloads';
import { extractPdfText, renderPdfPage } from '../support/pdf';
import { endShare, shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const owner = await server.signIn();
const appOrigin = 'https://bees.example.org';

const createHiveNames = (count) => Array.from({ length: count }, (_, index) => `H${index + 1}`);
const downloadLabels = (user, target) => downloadFile(user, '/labels.pdf', { ...target, appOrigin });
const requestLabels = (user, target) => user.sendRequest('POST', '/labels.pdf', { appOrigin, ...target });

async function readPages(user, target) {
  const pages = await extractPdfText((await downloadLabels(user, target)).content);
  return pages.map((text) => text.replace(/\s+/g, ' '));
}

/** Crops one die-cut label of an L7165 sheet from the rendered page, and decodes its code. */
async function decodeLabel({ width, height, data }, labelIndex) {
  const toPixels = (millimeters) => Math.round((millimeters * width) / 210);
  const area = {
    left: toPixels(4.65 + (labelIndex % 2) * 101.6),
    top: toPixels(13.1 + Math.floor(labelIndex / 2) * 67.7),
    width: toPixels(99.1),
    height: toPixels(67.7),
  };
  const image = sharp(data, { raw: { width, height, channels: 4 } }).extract(area);
  return decodeQr({ ...area, data: await image.raw().toBuffer() }, { timeLimit: Infinity });
}

describe('the label sheet', () => {
  it("has a code on each label that decodes to its hive's address", async () => {
    const { apiaryId, hiveIds } = await owner.createApiary('Orchard', createHiveNames(8));
    const page = await renderPdfPage((await downloadLabels(owner, { apiaryId })).content, 0, 2);
    const decodedTexts = await Promise.all(hiveIds.map((_, index) => decodeLabel(page, index)));
    expect(decodedTexts).toEqual(hiveIds.map((hiveId) => `${appOrigin}/hives/${hiveId}`));
  });

  it('continues on a second page after eight labels, in natural order', async () => {
    const { apiaryId } = await owner.createApiary('Heath', createHiveNames(10).reverse());
    expect((await readPages(owner, { apiaryId })).slice(1)).toEqual(['H9 Heath H10 Heath']);
  });

  it('prints one hive alone, with accents and ligatures', async () => {
    const { hiveId } = await owner.createApiary('Łąka Châtaigniers', ['Cœur d’été', 'H2']);
    expect(await readPages(owner, { hiveId })).toEqual(['Cœur d’été Łąka Châtaigniers']);
  });

  it('omits emoji, which the font lacks', async () => {
    const { hiveId } = await owner.createApiary('Heath ❤️', ['🐝 12']);
    expect(await readPages(owner, { hiveId })).toEqual(['12 Heath']);
  });

  it('shrinks a long name instead of truncating it', async () => {
    const name = 'Essaim du vieux tilleul de la place, récupéré le 14 mai';
    const { hiveId } = await owner.createApiary(name, [name]);
    expect(await readPages(owner, { hiveId })).toEqual([`${name} ${name}`]);
  });

  it('omits dead and deleted hives', async () => {
    const { apiaryId, hiveIds } = await owner.createApiary('Heath', createHiveNames(3));
    await owner.saveRecord('hives', { status: 'dead' }, hiveIds[0]);
    await owner.saveRecord('hives', { deleted: true }, hiveIds[1]);
    expect(await readPages(owner, { apiaryId })).toEqual(['H3 Heath']);
  });

  it('omits hives that are not shared with the caller', async () => {
    const { apiaryId, hiveId } = await owner.createApiary('Heath', createHiveNames(3));
    const member = await server.signIn();
    await shareWith(owner, member, { hiveId }, 'viewer');
    expect(await readPages(member, { apiaryId })).toEqual(['H1 Heath']);
  });

  it('is refused for an apiary without hives', async () => {
    const { apiaryId } = await owner.createApiary('Empty', []);
    expect((await requestLabels(owner, { apiaryId })).status).toBe(404);
  });

  it('is refused when appOrigin is not an origin', async () => {
    const { hiveId } = await owner.createApiary();
    const response = await requestLabels(owner, { hiveId, appOrigin: 'bees.example.org/app' });
    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('appOrigin') } });
  });
});

describe('a signed download', () => {
  it('encodes the file name in its header', async () => {
    const { hiveId } = await owner.createApiary('Orchard', [`L'été "2"`]);
    const { headers } = await downloadLabels(owner, { hiveId });
    expect(headers.get('content-disposition')).toBe(
      "attachment; filename*=UTF-8''QR%20L%27%C3%A9t%C3%A9%20%222%22.pdf",
    );
  });

  it('expires after ten minutes', async () => {
    const { hiveId } = await owner.createApiary();
    const { body } = await requestLabels(owner, { hiveId });
    vi.setSystemTime(Date.now() + 11 * MINUTE_MS);
    onTestFinished(() => void vi.useRealTimers());
    expect((await server.sendRequest('GET', body.url)).status).toBe(403);
  });

  it("is refused with another URL's payload", async () => {
    const { hiveIds } = await owner.createApiary('Orchard', createHiveNames(2));
    const responses = await Promise.all(hiveIds.map((hiveId) => requestLabels(owner, { hiveId })));
    const [url, otherUrl] = responses.map(({ body }) => new URL(body.url, owner.serverUrl));
    url.searchParams.set('payload', otherUrl.searchParams.get('payload'));
    expect((await fetch(url)).status).toBe(403);
  });

  it('is refused once the share has ended', async () => {
    const { hiveId } = await owner.createApiary();
    const member = await server.signIn();
    const shareId = await shareWith(owner, member, { hiveId });
    const { body } = await requestLabels(member, { hiveId });
    await endShare(owner, shareId);
    expect((await server.sendRequest('GET', body.url)).status).toBe(404);
  });
});
