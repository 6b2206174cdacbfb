import { beforeEach, describe, expect, it } from 'vitest';
import { ChangeSet } from '../../dev/change-set';
import { REGISTER_PATHS } from '../../src/domain/registers/register-request';
import { downloadFile } from '../support/downloads';
import { extractPdfText } from '../support/pdf';
import { shareWith } from '../support/sharing';
import { startTestServer } from '../support/test-server';

const REQUEST = { from: '2024-01-01', to: '2024-12-31', language: 'en', timeZone: 'Europe/Paris' };
const FEEDING = { date: '2024-10-01', kind: 'fondant', amount: 2, unit: 'kg' };
const LOT = { name: 'L2024-01', honeyType: 'chestnut', extractedOn: '2024-07-03', weightKg: 30 };

const server = await startTestServer();
let user;
let apiaryId;
let hiveId;
let hiveIds;

/** Resolves to the text of each page, with every run of white space as one space. */
async function readPages(registerName, request = {}, reader = user) {
  const { content } = await downloadFile(reader, REGISTER_PATHS[registerName], { ...REQUEST, ...request });
  return (await extractPdfText(content)).map((text) => text.replace(/\s+/g, ' '));
}

const readRegister = async (registerName, request?, reader?) =>
  (await readPages(registerName, request, reader)).join(' ');

beforeEach(async () => {
  user = await server.signIn();
  ({ apiaryId, hiveId, hiveIds } = await user.createApiary('Orchard', ['H1', 'H2']));
});

describe('the honey house register', () => {
  let lotId;

  beforeEach(async () => {
    const harvest = { scope: 'apiary', apiaryId, date: '2024-07-01', honeyType: 'chestnut', weightKg: 30.5, supers: 3 };
    const harvestIds = [await user.saveRecord('harvests', harvest)];
    lotId = await user.saveRecord('lots', { ...LOT, harvestIds, moisturePercent: 17.5, bestBeforeOn: '2026-07-03' });
    await user.saveRecord('jar_runs', { lotId, date: '2024-08-01', jarCount: 40, jarGrams: 500 });
    await user.saveRecord('deliveries', { lotId, date: '2025-02-02', destination: 'Bakery', bulkKg: 4 });
  });

  it('follows honey from its apiary to its destination', async () => {
    const text = await readRegister('honeyHouse', { to: '2025-12-31' });
    expect(text).toContain('1 Jul 2024 Orchard H1, H2 Chestnut L2024-01 3 30.5 kg');
    expect(text).toContain('3 Jul 2024 L2024-01 Chestnut Orchard 1 Jul 2024 3 Jul 2026 17.5% 30 kg');
    expect(text).toContain('1 Aug 2024 L2024-01 Chestnut 40 × 500 g 3 Jul 2026 20 kg');
    expect(text).toContain('2 Feb 2025 L2024-01 Chestnut In bulk Bakery 4 kg');
  });

  it('uses French words, dates and numbers', async () => {
    await user.saveRecord('lots', { ...LOT, name: 'L2024-02', weightKg: 1200.5 });
    const text = await readRegister('honeyHouse', { language: 'fr' });
    expect(text).toContain('03/07/2024 L2024-02 Châtaignier 1 200,5 kg Total 1 230,5 kg');
  });

  it("uses the keeper's weight unit", async () => {
    await user.saveRecord('profiles', { weightUnit: 'lb' }, user.id);
    expect(await readRegister('honeyHouse')).toContain('40 × 17.64 oz 3 Jul 2026 44.09 lb');
  });

  it('shows the origin of an older lot that was delivered in the period', async () => {
    const text = await readRegister('honeyHouse', { from: '2025-01-01', to: '2025-12-31' });
    expect(text).toContain('L2024-01 Chestnut Orchard 1 Jul 2024');
    expect(text).not.toContain('40 × 500 g');
  });

  it('leaves out a deleted lot with its jar runs', async () => {
    await user.saveRecord('lots', { ...LOT, deleted: true }, lotId);
    expect(await readRegister('honeyHouse')).not.toMatch(/L2024-01|500 g/);
  });
});

describe('the livestock register', () => {
  it('prints a treatment of two hives as one row, with its purchase', async () => {
    const product = { product: 'Apivar', substance: 'amitraz', batch: 'B7', supplier: 'GDSA' };
    const purchase = { purchasedOn: '2023-06-01', supplierAddress: 'Valence', proofOfPurchase: 'F-12', quantity: 1 };
    const purchaseId = await user.saveRecord('treatment_purchases', { ...product, ...purchase });
    const treatment = { startOn: '2024-08-10', endOn: '2024-10-19', dose: 2, doseUnit: 'strips', withdrawalDays: 0 };
    for (const id of hiveIds) await user.saveRecord('treatments', { ...product, ...treatment, purchaseId, hiveId: id });

    const text = await readRegister('livestock');
    expect(text).toContain('10 Aug 2024 19 Oct 2024 Orchard H1, H2 Apivar (Amitraz) 0 days 2 strips 4 strips');
    expect(text).toContain('Batch: B7 · Supplier: GDSA, Valence · Proof of purchase: F-12');
    expect(text).toContain('1 Jun 2023 Apivar (Amitraz) B7 GDSA F-12 1 pack');
  });

  it('tells an unrecorded withdrawal period from zero', async () => {
    await user.saveRecord('treatments', { hiveId, product: 'Thymovar', startOn: '2024-08-10' });
    expect(await readRegister('livestock')).toContain('10 Aug 2024 In progress Orchard H1 Thymovar Not recorded');
  });

  it('lists the treatments that overlap the period, in date order', async () => {
    for (const [product, startOn, endOn, deleted] of [
      ['ProductLast', '2024-12-31', '2025-01-10'],
      ['ProductBefore', '2023-08-01', '2023-12-31'],
      ['ProductFirst', '2023-12-01', '2024-01-01'],
      ['ProductDeleted', '2024-05-01', '2024-05-01', true],
      ['ProductAfter', '2025-01-01', null],
    ])
      await user.saveRecord('treatments', { hiveId, product, startOn, endOn, deleted });
    expect((await readRegister('livestock')).match(/Product\w+/g)).toEqual(['ProductFirst', 'ProductLast']);
  });

  it('keeps both of two equal feedings of one hive', async () => {
    for (const id of [...hiveIds, hiveId]) await user.saveRecord('feedings', { ...FEEDING, hiveId: id });
    expect(await readRegister('livestock')).toContain(
      'H1, H2 Fondant 2 kg 4 kg 1 Oct 2024 Orchard H1 Fondant 2 kg 2 kg',
    );
  });

  it.each([
    ['Europe/Paris', '2 Oct 2024', 'Orchard'],
    ['America/Montreal', '1 Oct 2024', 'Heath (Die)'],
  ])('in %s, dates a night move %s and locates the feeding in %s', async (timeZone, expectedDay, expectedApiary) => {
    const toApiaryId = await user.saveRecord('apiaries', { name: 'Heath', commune: 'Die' });
    await user.saveRecord('moves', { hiveId, fromApiaryId: apiaryId, toApiaryId, at: Date.parse('2024-10-01T22:30Z') });
    await user.saveRecord('feedings', { ...FEEDING, hiveId });
    const text = await readRegister('livestock', { timeZone });
    expect(text).toContain(`${expectedDay} Orchard Heath (Die) H1`);
    expect(text).toContain(`1 Oct 2024 ${expectedApiary} H1 Fondant`);
  });

  it("leaves a shared hive out of the member's register", async () => {
    const member = await server.signIn();
    await shareWith(user, member, { apiaryId }, 'editor');
    await member.saveRecord('feedings', { ...FEEDING, hiveId });
    expect(await readRegister('livestock')).toContain('Fondant');
    expect(await readRegister('livestock', {}, member)).not.toContain('Fondant');
  });
});

describe('page layout', () => {
  const words = Array.from({ length: 2000 }, (_, index) => `œuvé${index}`);

  it("prints the keeper's details with their accents", async () => {
    const keeper = { displayName: 'Éloïse Łącka', keeperAddress: '3 rue du Bœuf\nCrest', napi: 'A1234', siret: '987' };
    await user.saveRecord('profiles', keeper, user.id);
    expect(await readRegister('livestock', { language: 'fr' })).toContain(
      'Apiculteur : Éloïse Łącka Adresse : 3 rue du Bœuf, Crest NAPI : A1234 SIRET : 987',
    );
  });

  it('keeps every word of a note that is longer than a page', async () => {
    await user.saveRecord('feedings', { ...FEEDING, hiveId, notes: words.join(' ') });
    expect((await readRegister('livestock')).match(/œuvé\d+/g)).toEqual(words);
  });

  it('repeats the header and numbers each page', async () => {
    await user.saveRecord('feedings', { ...FEEDING, hiveId, notes: words.join(' ') });
    const pages = await readPages('livestock');
    const notePages = pages.filter((text) => text.includes('œuvé'));
    expect(notePages.length).toBeGreaterThan(2);
    for (const text of notePages) expect(text).toContain('Feeding Date Apiary Hives Feed Per hive Total');
    for (const [index, text] of pages.entries()) expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });

  it('breaks a word that is wider than the page', async () => {
    await user.saveRecord('feedings', { ...FEEDING, hiveId, notes: 'Z'.repeat(500) });
    const lines = (await readRegister('livestock')).match(/Z{2,}/g);
    expect(lines.length).toBeGreaterThan(2);
    expect(lines.join('')).toHaveLength(500);
  });
});

describe('refusals', () => {
  it.each([
    ['from', '2024-02-30'],
    ['to', '2023-12-31'],
    ['language', 'de'],
    ['timeZone', 'Europe/Atlantis'],
  ])('answers 400 and names %s when it is %s', async (field, value) => {
    const { status, body } = await user.sendRequest('POST', REGISTER_PATHS.livestock, { ...REQUEST, [field]: value });
    expect(status).toBe(400);
    expect(body.message).toContain(`"${field}"`);
  });

  it('returns 413 for a register of more than 30,000 lines', async () => {
    const changeSet = new ChangeSet();
    for (const amount of [1, 2, 3, 4])
      changeSet.addRecord('feedings', { ...FEEDING, hiveId, amount, notes: 'a\n'.repeat(8000) });
    await user.pushChangeSet(changeSet);
    const response = await user.sendRequest('POST', REGISTER_PATHS.livestock, REQUEST);
    expect(response).toMatchObject({ status: 413, body: { code: 'registerTooLarge' } });
  });
});
