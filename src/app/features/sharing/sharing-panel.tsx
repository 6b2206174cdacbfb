import { useStoreQuery } from '../../data/use-store-query';
import type { HiveDetail } from '../hives/queries';
import { MemberList } from './member-list';
import { loadMembership } from './queries';

export function SharingPanel({ detail }: { detail: HiveDetail }) {
  const membership = useStoreQuery(loadMembership, { table: 'hives', id: detail.hive.id });
  return membership ? <MemberList membership={membership} /> : null;
}
