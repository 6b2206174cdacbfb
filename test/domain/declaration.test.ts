import { describe, expect, it } from 'vitest';
import { HiveHistory } from '../../src/domain/hives/hive-history';
import { deriveSuccessorId } from '../../src/domain/id';
import { createValues } from '../../src/domain/records/row';
import { buildColonyCensus } from '../../src/domain/registers/colony-census';
import { buildDeclarationTaskEdits } from '../../src/domain/registers/declaration-task';

describe('the census of 1 September 2025', () => {
  const apiaries = [
    { id: 'orchard', name: 'Orchard', commune: 'Saint-Étienne' },
    { id: 'pond', name: 'Pond', commune: 'saint etienne' },
    { id: 'heath', name: 'Heath', commune: 'Die' },
  ];

  function buildCensus(hiveFields, moves = []) {
    const hives = hiveFields.map((fields, index) => ({
      ...createValues('hives'),
      id: `h${index}`,
      apiaryId: 'orchard',
      ...fields,
    }));
    return buildColonyCensus(new HiveHistory(hives, moves), apiaries, '2025-09-01');
  }

  it('includes nuclei in the total', () => {
    expect(buildCensus([{}, { type: 'nucleus' }])).toMatchObject({ colonyCount: 2, nucleusCount: 1 });
  });

  it.each([
    [{ startedOn: '2025-09-01' }, 1],
    [{ startedOn: '2025-09-02' }, 0],
    [{ status: 'dead', endedOn: '2025-09-02' }, 1],
    [{ status: 'sold', endedOn: '2025-09-01' }, 0],
    [{ deleted: true }, 0],
    [{ apiaryId: 'anotherOwner' }, 0],
  ])('counts a hive with %j as %i', (fields, expected) => {
    expect(buildCensus([fields]).colonyCount).toBe(expected);
  });

  it('counts a hive where it stood before a later move', () => {
    const move = { hiveId: 'h0', fromApiaryId: 'heath', toApiaryId: 'orchard', at: Date.parse('2025-09-10') };
    expect(buildCensus([{}], [move]).communes).toMatchObject([{ commune: 'Die', colonyCount: 1 }]);
  });

  it('merges two spellings of a commune', () => {
    expect(buildCensus([{}, { apiaryId: 'pond' }]).communes).toMatchObject([
      { commune: 'Saint-Étienne', colonyCount: 2 },
    ]);
  });

  it('reports a hive that was recorded later without a start date', () => {
    expect(buildCensus([{ createdAt: Date.parse('2025-10-01') }, { createdAt: 1 }]).undatedCount).toBe(1);
  });
});

describe('the declaration task', () => {
  const buildEdits = (tasks, today = '2025-10-01') =>
    buildDeclarationTaskEdits(tasks, { userId: 'u'.repeat(16), title: 'Declare', today });
  const [firstEdit] = buildEdits([]);
  const firstTask = { id: firstEdit.id, ...firstEdit.fields };

  it.each([
    ['2025-03-01', '2025-09-01'],
    ['2025-10-01', '2025-10-08'],
    ['2025-12-29', '2025-12-31'],
  ])('added on %s is due on %s, every year', (today, expected) => {
    expect(buildEdits([], today)[0].fields).toMatchObject({ dueOn: expected, repeat: 'yearly' });
  });

  it('has one id whatever the day on which a device adds it', () => {
    expect(buildEdits([], '2025-03-01')[0].id).toBe(firstTask.id);
  });

  it("is not added beside the keeper's own yearly declaration", () => {
    expect(buildEdits([{ ...firstTask, id: 'k'.repeat(16) }])).toEqual([]);
  });

  it('restores a deleted task', () => {
    expect(buildEdits([{ ...firstTask, deleted: true }])).toMatchObject([
      { id: firstTask.id, fields: { deleted: false } },
    ]);
  });

  it('continues the series next year once this year is declared', () => {
    expect(buildEdits([{ ...firstTask, status: 'done' }])).toMatchObject([
      { id: deriveSuccessorId(firstTask.id), fields: { dueOn: '2026-09-01' } },
    ]);
  });
});
