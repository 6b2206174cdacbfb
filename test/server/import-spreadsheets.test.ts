import { describe, expect, test } from 'vitest';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../src/domain/imports/limits';
import { planContent } from '../support/import-plans';
import { createXlsx, createZip } from '../support/imports';

describe('a file as people save it', () => {
  const cleanText = 'Date,Ruche,Type de miel,Poids,Notes\n2024-07-21,Chênaie,Châtaignier,12.5,cœur d’été\n';
  const frenchText = cleanText.replaceAll(',', ';').replace('12.5', '12,5').replace('2024-07-21', '21/07/2024');

  test.each([
    ['with semicolons and decimal commas', frenchText],
    ['with tabs, in UTF-16', Buffer.from(`\ufeff${cleanText.replaceAll(',', '\t')}`, 'utf16le')],
    ['in Windows-1252', Buffer.from(frenchText.replace('œ', '\x9c').replace('’', '\x92'), 'latin1')],
    ['with a byte order mark and bare CRs', `\ufeff${cleanText.replaceAll('\n', '\r')}`],
    ['with a title and empty rows', `Récoltes, rucher du bas, 2024\n;;\n\n${frenchText.replace('\n', '\n;;;;\n')}\n`],
    ['with upper-case headers', cleanText.replace(/.*/, (header) => header.toUpperCase())],
    [
      'as a workbook',
      createXlsx({
        Miel: [
          cleanText.split('\n')[0].split(','),
          [new Date('2024-07-21'), 'Chênaie', 'Châtaignier', 12.5, 'cœur d’été'],
        ],
      }),
    ],
  ])('%s gives the same harvest', async (_, content) => {
    expect(await planContent(content)).toMatchObject({
      questions: [],
      problems: [],
      hives: [{ name: 'Chênaie' }],
      harvests: [{ date: '2024-07-21', honeyType: 'chestnut', weightKg: 12.5, notes: 'cœur d’été' }],
    });
  });
});

describe('visits', () => {
  test('rows with one hive and instant make one visit that holds the content of both', async () => {
    const { visits } = await planContent(
      'Date,Hive,Brood,Action,Notes\n2024-05-21,H1,3,fed,calm\n2024-05-21,h1,4,supered,calm',
    );
    expect(visits).toMatchObject([{ brood: 3, notes: 'calm\nAction: fed\nAction: supered\nBrood: 4' }]);
  });

  test('rows with different ids stay apart', async () =>
    expect((await planContent('Id,Date,Hive\n1,2024-05-21,H1\n2,2024-05-21,H1')).visits).toHaveLength(2));

  test('a frame count goes into the notes', async () => {
    const [visit] = (await planContent('Date,Hive,Frames of brood\n2024-05-21,H1,4')).visits;
    expect([visit.brood, visit.notes]).toEqual([undefined, 'Frames of brood: 4']);
  });

  test('a score takes its scale and direction from its header', async () =>
    expect((await planContent('Date,Ruche,Force /10,Douceur\n2024-05-21,H1,10,5')).visits).toMatchObject([
      { population: 5, aggressiveness: 1 },
    ]));

  test('the keeper can rescale and invert a column', async () => {
    const columns = { 2: { field: 'reserves', scale: { min: 1, max: 3 }, isInverted: true } };
    expect((await planContent('Date,Hive,Hunger\n2024-05-21,H1,3', { columns })).visits).toMatchObject([
      { reserves: 1 },
    ]);
  });

  test('a day without a time is noon in the time zone of the keeper', async () => {
    const { visits } = await planContent('Date,Hive\n2024-05-21T00:00:00Z,H1', {}, { timeZone: 'America/Denver' });
    expect(visits[0].at).toBe(Date.parse('2024-05-21T18:00Z'));
  });

  test('visits side by side are split at each date column', async () => {
    const columns = { 1: { field: 'date' }, 3: { field: 'date' } };
    const { visits } = await planContent('Hive,v1_date,v1_fob,v2_date,v2_fob\nH1,2024-05-21,6,2024-06-21,8', {
      columns,
    });
    expect(visits.map(({ notes }) => notes)).toEqual(['v1_fob: 6', 'v2_fob: 8']);
  });

  test('unusable rows are listed with their number and cause, and the rest go in', async () => {
    const plan = await planContent(
      'Log\n\nDate,Hive,Brood\n2024-05-21,H1,3\n2024-02-31,H2,3\n2024-05-22,,3\n2190-01-01,H3,3\n2024-05-23,H4,3,5',
    );
    expect(plan).toMatchObject({
      hives: [{ name: 'H1' }],
      visits: [{ brood: 3 }],
      problems: [
        { row: 5, code: 'invalidDate', value: '2024-02-31' },
        { row: 6, code: 'missingValue', field: 'hive' },
        { row: 7, code: 'futureDate' },
        { row: 8, code: 'extraCells' },
      ],
    });
  });
});

test.each([
  ['dateOrder', 'Date,Hive\n01/02/2024,H1'],
  ['decimalMark', 'Date;Hive;Honey (kg)\n2024-07-21;H1;1,234'],
  ['columnMeaning', 'Date,Hive,Brood\n2024-05-21,H1,4\n2024-05-21,H2,8'],
  ['dateColumn', 'Hive,split_date,check_date\nH1,2024-05-21,2024-06-21'],
  ['hive', 'Date,Box,Brood\n2024-05-21,A,4'],
  ['kind', 'Date,Hive,Weight\n2024-05-21,H1,24'],
  [
    'table',
    createXlsx({
      Visits: [
        ['Date', 'Hive'],
        ['2024-05-21', 'H1'],
      ],
      Hives: [
        ['Hive', 'Apiary'],
        ['H1', 'Orchard'],
      ],
    }),
  ],
])('an ambiguous file raises the question %s', async (code, content) =>
  expect((await planContent(content)).questions).toMatchObject([{ code }]),
);

describe('hive names', () => {
  const createHive = (id, name, ...apiaryIds) => ({ id, name, apiaryId: apiaryIds[0], apiaryIds });
  const ownedHives = {
    apiaries: [
      { id: 'orchard', name: 'Orchard' },
      { id: 'forest', name: 'Forêt' },
    ],
    hives: [
      createHive('first', 'H1', 'orchard'),
      createHive('second', 'H1', 'forest'),
      createHive('moved', 'H2', 'forest', 'orchard'),
    ],
  };

  test('match existing hives in their present or former apiary, whatever the case', async () => {
    const plan = await planContent('Date,Apiary,Hive\n2024-05-21,FORET,h1\n2024-05-21,Orchard,H2', {}, { ownedHives });
    expect(plan).toMatchObject({ hives: [], visits: [{ hiveId: 'second' }, { hiveId: 'moved' }] });
  });

  test('are not guessed when two hives share one', async () =>
    expect((await planContent('Date,Hive\n2024-05-21,H1', {}, { ownedHives })).problems).toMatchObject([
      { code: 'ambiguousHive' },
    ]));
});

test('a list of hives gives their details', async () => {
  const plan = await planContent('Nom;Rucher;Type;Année reine;Race\nR1;Verger;ruchette;2023;Buckfast');
  expect(plan.hives).toMatchObject([{ name: 'R1', type: 'nucleus', queenYear: 2023, notes: 'Race: Buckfast' }]);
});

test('a list of hives gives the pin of a new apiary', async () => {
  const plan = await planContent('Nom;Rucher;Type;Latitude;Longitude\nR1;Verger;ruchette;45,76;4,84');
  expect(plan.apiaries).toMatchObject([{ name: 'Verger', lat: 45.76, lon: 4.84 }]);
});

test('a treatment without an end date ends on its first day, on each listed hive', async () => {
  const { treatments } = await planContent('Date,Hives,Product,Dose\n2024-08-21,"H1, H2",Apivar,2 strips');
  const expected = {
    product: 'Apivar',
    dose: 2,
    doseUnit: 'strips',
    startOn: '2024-08-21',
    endOn: '2024-08-21',
    withdrawalDays: null,
  };
  expect(treatments).toMatchObject([expected, expected]);
});

test.each([
  ['the header', 'Date,Hive,Honey (lbs)\n2024-07-21,H1,22'],
  ['a row under the header', 'Date,Hive,Honey\n,,lb\n2024-07-21,H1,22'],
  ['the cell', 'Date,Hive,Honey\n2024-07-21,H1,22 lb'],
  ['a column', 'Date,Hive,Honey,Unit\n2024-07-21,H1,22,pounds'],
])('pounds named in %s are converted', async (_, content) =>
  expect((await planContent(content)).harvests).toMatchObject([{ weightKg: 9.979 }]),
);

test('a total is not a harvest', async () =>
  expect(await planContent('Date,Hive,Honey\n2024-07-21,H1,11\n2024-07-21,TOTAL,11')).toMatchObject({
    counts: { harvests: 1 },
    problems: [{ row: 3, code: 'summaryRow' }],
  }));

test('two identical rows are two harvests', async () =>
  expect((await planContent('Date,Hive,Honey\n2024-07-21,H1,11\n2024-07-21,H1,11')).harvests).toHaveLength(2));

test('a workbook with a column per hive gives the readings of each', async () => {
  const headers = ['date', 'Verger - Poids de la ruche « R1 »', 'Forêt - Poids de la ruche « R1 »'];
  const plan = await planContent(
    createXlsx({ Data: [headers, [new Date('2024-01-21T23:30Z'), 30.5, ''], [new Date('2024-01-21T23:45Z'), '', 41]] }),
  );
  expect(plan).toMatchObject({
    apiaries: [{ name: 'Verger' }, { name: 'Forêt' }],
    readings: [
      { at: Date.parse('2024-01-21T22:30Z'), weightKg: 30.5 },
      { at: Date.parse('2024-01-21T22:45Z'), weightKg: 41 },
    ],
  });
});

test('among timed readings, one without a time is at midnight', async () => {
  const { readings } = await planContent(
    'Date,Hive,Weight\n2024-01-21 22:00,H1,30\n2024-01-21 23:00,H1,30\n2024-01-22,H1,31',
  );
  expect(readings.at(-1)).toEqual({ at: Date.parse('2024-01-21T23:00Z'), weightKg: 31 });
});

test('a workbook with a sheet per hive names the hives after the sheets', async () => {
  const rows = [
    ['Date', 'Brood'],
    ['2024-05-21', 3],
  ];
  expect((await planContent(createXlsx({ Alice: rows, Bianca: rows }))).hives).toMatchObject([
    { name: 'Alice' },
    { name: 'Bianca' },
  ]);
});

async function createOversizedWorkbook() {
  const bytes = await createZip({ 'xl/workbook.xml': '<workbook/>' });
  // The uncompressed size is at offset 24 of the central directory's record.
  bytes.writeUInt32LE(2 ** 31, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['emptyFile', 'only a header', 'Date,Hive\n'],
  ['unsupportedFile', 'binary content', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0])],
  ['unclosedQuote', 'an unclosed quote', 'Date,Hive,Notes\n2024-05-21,H1,"calm\n2024-05-22,H1,calm'],
  ['damagedFile', 'a truncated ZIP', 'PK\x03\x04truncated'],
  ['unpackedTooLarge', 'an entry of 2 GiB', createOversizedWorkbook()],
  ['tableTooLarge', 'too many columns', `Date,Hive${',x'.repeat(MAX_IMPORT_COLUMNS)}\n1,2`],
  ['tableTooLarge', 'too many rows', `Hive\n${'1\n'.repeat(MAX_IMPORT_ROWS)}`],
])('%s refuses a file with %s', (code, _, content) => expect(planContent(content)).rejects.toMatchObject({ code }));

test('a harvest over 500 kg is left out with that cause', async () =>
  expect(await planContent('Date,Hive,Honey\n2024-07-21,H1,500\n2024-07-22,H1,500.5')).toMatchObject({
    counts: { harvests: 1 },
    problems: [{ row: 3, code: 'harvestTooHeavy', value: '500.5' }],
  }));
