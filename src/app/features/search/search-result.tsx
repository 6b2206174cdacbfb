import { CommonActions } from '@react-navigation/native';
import { Fragment, memo, useContext } from 'react';
import type { RecordKey, TableName } from '../../../domain/records/registry';
import { buildExcerpt, type SearchDocument } from '../../../domain/search/matching';
import { loadAccess } from '../../data/access';
import { useAccount } from '../../data/contexts';
import type { Reader } from '../../data/reader';
import { useTranslation } from '../../text/use-translation';
import { CardList } from '../../ui/card';
import { useFormatter } from '../../ui/formatter';
import { ListRow } from '../../ui/list-row';
import { FormRoutesContext, type RouteParams, useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const DETAIL_ROUTES: Partial<Record<TableName, keyof RouteParams>> = {
  apiaries: 'ApiaryDetail',
  hives: 'HiveDetail',
  lots: 'LotDetail',
  tasks: 'TaskDetail',
};

async function canEditRecord(reader: Reader, { table, id }: RecordKey): Promise<boolean> {
  const record = await reader.findRecord(table, id);
  return record !== null && (await loadAccess(reader)).canEdit(table, record);
}

function Excerpt({ text, terms }: { text: string; terms: string[] }) {
  const colors = useColors();
  return (
    <Text numberOfLines={4}>
      {buildExcerpt(text, terms).map(({ word, isMatch }, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: words repeat, and hold no state
        <Fragment key={index}>
          {isMatch ? (
            <Text variant="strong" style={{ backgroundColor: colors.accentTint }}>
              {word}
            </Text>
          ) : (
            word
          )}{' '}
        </Fragment>
      ))}
    </Text>
  );
}

export const SearchResult = memo(function SearchResult({
  document,
  terms,
}: {
  document: SearchDocument;
  terms: string[];
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const { table, id, title, text, location, hiveId, at } = document;
  const formRoute = useContext(FormRoutesContext).get(table);
  const [heading = '', ...details] = [
    title,
    location,
    t(`recordTypes.${table}`),
    at === null ? '' : formatDate(at),
  ].filter(Boolean);

  /** A record with no screen of its own opens in its form, or for a viewer in its hive's timeline. */
  async function openRecord(): Promise<void> {
    const routeName = DETAIL_ROUTES[table] ?? ((await store.runQuery(canEditRecord, document)) && formRoute);
    if (routeName) navigation.dispatch(CommonActions.navigate(routeName, { id }));
    else if (hiveId) navigation.navigate('HiveDetail', { id: hiveId });
  }

  return (
    <CardList>
      <ListRow title={heading} subtitle={details.join(' · ')} onPress={openRecord}>
        {text ? <Excerpt text={text} terms={terms} /> : null}
      </ListRow>
    </CardList>
  );
});
