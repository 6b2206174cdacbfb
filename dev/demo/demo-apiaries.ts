import type { DemoPlan } from './demo-plan';

const APIARIES = [
  {
    name: 'Le Verger',
    commune: 'Crest',
    lat: 44.7286,
    lon: 5.0231,
    prefix: 'V',
    hiveCount: 8,
    notes: 'Behind the walnut trees. Close the gate: sheep.',
  },
  {
    name: 'Les Châtaigniers',
    commune: 'Creysseilles',
    lat: 44.7712,
    lon: 4.5108,
    prefix: 'C',
    hiveCount: 14,
    notes: '',
  },
  {
    name: 'Plateau d’Albion',
    commune: 'Revest-du-Bion',
    lat: 44.0893,
    lon: 5.5127,
    prefix: 'A',
    hiveCount: 6,
    notes: 'Bring water in July.',
  },
];

export function addDemoApiaries({ changeSet, random, seasons, apiaries }: DemoPlan): void {
  for (const { prefix, hiveCount, ...fields } of APIARIES) {
    const apiaryId = changeSet.addRecord('apiaries', fields);
    const hiveIds = Array.from({ length: hiveCount }, (_, index) =>
      changeSet.addRecord('hives', {
        apiaryId,
        name: `${prefix}${index + 1}`,
        type: index === hiveCount - 1 ? 'nucleus' : 'Dadant',
        queenYear: random.drawItem(seasons) - 1,
        origin: random.drawItem(['Caught swarm', 'Split', 'Split', 'Bought']),
      }),
    );
    apiaries.push({ id: apiaryId, lat: fields.lat, lon: fields.lon, hiveIds });
  }
}
