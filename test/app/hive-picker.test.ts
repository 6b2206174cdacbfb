import { expect, it } from 'vitest';
import { addToSelection } from '../../src/app/features/hives/picker/pickable-hives';

const [ownHive, otherOwnHive, sharedHive] = [
  { id: 'own', ownerId: 'user' },
  { id: 'otherOwn', ownerId: 'user' },
  { id: 'shared', ownerId: 'neighbor' },
];

it("skips other owners' hives when all are selected", () => {
  expect(addToSelection([ownHive], [sharedHive, ownHive, otherOwnHive])).toEqual(['own', 'otherOwn']);
});

it("replaces the selection when another owner's hive is chosen", () => {
  expect(addToSelection([ownHive, otherOwnHive], [sharedHive])).toEqual(['shared']);
});
