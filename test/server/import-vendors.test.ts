import { expect, test } from 'vitest';
import { planContent } from '../support/import-plans';
import { createXlsx, createZip } from '../support/imports';

test('a BEEP workbook is read in any language, without its deleted rows', async () => {
  const workbook = createXlsx({
    'Meta data': [['Meta data']],
    Bijenstanden: [
      ['User_id', 'Location_id', 'Naam', 'Type', 'Kasten', 'Breedte', 'Lengte', 'Verwijderd'],
      [1, 7, 'Tuin', 'fixed', 1, 52.1, 5.2],
    ],
    Kasten: [
      ['User_id', 'Hive_id', 'Naam', 'Type', 'Location_id', 'Kleur', 'Moer', 'Merk', 'Geboren', 'Verwijderd'],
      [1, 20, 'K1', 'dadant', 7, '', '', '', '2023-06-01 00:00:00'],
    ],
    Inspecties: [
      [
        'User_id',
        'Inspection_id',
        'Gemaakt',
        'Hive_id',
        'Kast',
        'Location_id',
        'Indruk',
        'Aandacht',
        'Taak',
        'Datum',
        'Notities',
        'Volk > Ramen',
        'Verwijderd',
      ],
      [1, 300, '2024-05-21 10:00:00', 20, 'K1', 7, 'Goed', '', '', '', 'Rustig', 4],
      [1, 301, '2024-05-22 10:00:00', 20, 'K1', 7, '', '', '', '', '', '', '2024-05-23 10:00:00'],
    ],
  });
  expect(await planContent(workbook)).toMatchObject({
    source: 'beep',
    apiaries: [{ name: 'Tuin', lat: 52.1, lon: 5.2 }],
    hives: [{ name: 'K1', type: 'Dadant', queenYear: 2023 }],
    visits: [{ at: Date.parse('2024-05-21T08:00Z'), notes: 'Rustig\nIndruk: Goed\nVolk > Ramen: 4' }],
  });
});

test('a Hive-Pal archive gives rescaled scores, treatments and harvests', async () => {
  const date = '2024-05-21T10:00:00.000Z';
  const observations = [
    { type: 'strength', numericValue: 4 },
    { type: 'capped_brood', numericValue: 10 },
    { type: 'queen_seen', booleanValue: true },
  ];
  const hive = {
    id: 'h',
    name: 'H1',
    status: 'ACTIVE',
    inspections: [
      { id: 'i1', date, status: 'COMPLETED', notes: [{ text: 'Calm' }], observations },
      { id: 'i2', date, status: 'SCHEDULED' },
    ],
    actions: [
      { id: 'a', type: 'TREATMENT', date, details: { data: { product: 'Apivar', quantity: 2, unit: 'strips' } } },
    ],
  };
  const harvests = [{ id: 'r', date, totalWeight: 22, totalWeightUnit: 'lb', harvestHives: [{ hiveId: 'h' }] }];
  const document = { version: '1.0', apiaries: [{ name: 'Orchard', hives: [hive], harvests }] };
  expect(await planContent(createZip({ 'data.json': JSON.stringify(document) }))).toMatchObject({
    source: 'hivePal',
    visits: [{ at: Date.parse(date), brood: 5, queenSeen: true, notes: 'Calm\nstrength: 4' }],
    treatments: [{ product: 'Apivar', dose: 2, doseUnit: 'strips' }],
    harvests: [{ scope: 'hive', weightKg: 9.979 }],
    problems: [{ sheet: 'inspections', row: 2, code: 'plannedRow' }],
  });
});

test('a b.tree archive puts a hive in its latest apiary, without deleted or planned rows', async () => {
  const archive = createZip({
    'apiaries.csv': 'id,name,latitude,longitude\r\n1,Wiese,0,0\r\n2,Wald,47.1,15.4',
    'hives.csv': 'id,name,modus,deleted\r\n5,V1,1,0\r\n6,V2,1,1',
    'movedates.csv': 'id,date,apiary_id,hive_id\r\n2,2024-06-01T08:00:00.000Z,2,5\r\n1,2024-03-01T08:00:00.000Z,1,5',
    'checkups.csv':
      'id,date,hive_id,done,deleted,queen,broodframes\r\n1,2024-05-21T00:00:00.000Z,5,1,0,1,4\r\n2,2024-05-22,5,0,0,,\r\n3,2024-05-23,5,1,1,,',
    'harvests.csv': 'id,date,hive_id,done,amount,charge,type_id\r\n1,2024-07-21,5,1,14.50,L24,9',
    'harvest_types.csv': 'id,name\r\n9,Waldhonig',
    'treatments.csv': 'id,date,enddate,hive_id,done,wait,type_id\r\n1,2024-08-01,2024-08-15,5,1,30,3',
    'treatment_types.csv': 'id,name\r\n3,Formivar',
    'feeds.csv': '',
  });
  expect(await planContent(archive)).toMatchObject({
    source: 'btree',
    apiaries: [{ name: 'Wald', lat: 47.1 }],
    hives: [{ name: 'V1' }],
    visits: [{ queenSeen: true, notes: 'broodframes: 4' }],
    harvests: [{ honeyType: 'Waldhonig', weightKg: 14.5, notes: 'charge: L24' }],
    treatments: [{ product: 'Formivar', endOn: '2024-08-15', withdrawalDays: 30 }],
    problems: [{ sheet: 'checkups.csv', row: 3, code: 'plannedRow' }],
  });
});

test('a BroodMinder file is converted by the Metric flag of each row', async () => {
  const text =
    'UUID,Unix_Time,Metric,Battery,Temperature,Weight\r49:01:AA,1716285600,FALSE,90,68,110\r49:01:AA,1716289200,TRUE,90,undefined,50\r';
  expect(await planContent(text, { hiveName: 'H1' })).toMatchObject({
    source: 'broodMinder',
    hives: [{ name: 'H1' }],
    readings: [
      { at: 1716285600_000, weightKg: 49.895, tempOutC: 20, battery: 90 },
      { at: 1716289200_000, weightKg: 50 },
    ],
  });
});
