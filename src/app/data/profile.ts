import type { RecordValues } from '../../domain/records/registry';
import { createValues } from '../../domain/records/row';
import { findDraft } from './drafts';
import type { FormSource } from './form-source';
import type { Reader } from './reader';

export type Profile = RecordValues<'profiles'>;

/** Returns the defaults until the user has saved a preference. */
export async function loadProfile(reader: Reader): Promise<Profile> {
  return createValues('profiles', (await reader.findRecord('profiles', reader.userId)) ?? {});
}

/** Unlike other records, the profile has a fixed id and may be edited before it exists. */
export async function loadProfileFormSource(reader: Reader, draftKey = 'profile'): Promise<FormSource<'profiles'>> {
  return {
    table: 'profiles',
    id: reader.userId,
    record: await reader.findRecord('profiles', reader.userId),
    baseline: await loadProfile(reader),
    draftKey,
    draft: await findDraft(reader, draftKey),
  };
}
