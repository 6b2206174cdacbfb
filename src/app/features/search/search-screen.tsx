import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { MAX_LINE_LENGTH } from '../../../domain/limits';
import { formatRecordKey } from '../../../domain/records/registry';
import { parseSearchTerms, searchDocuments } from '../../../domain/search/matching';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { DelayedSpinner } from '../../ui/delayed-spinner';
import { EmptyState } from '../../ui/empty-state';
import { TextBox } from '../../ui/form/text-box';
import { ListScreen } from '../../ui/list-screen';
import type { ScreenProps } from '../../ui/navigation';
import { ScanButton } from '../labels/scan-button';
import { loadSearchIndex } from './search-index';
import { SearchResult } from './search-result';

function EmptyResults({ hasTerms, isLoading }: { hasTerms: boolean; isLoading: boolean }) {
  const { t } = useTranslation();
  if (!hasTerms)
    return <EmptyState icon={Search} title={t('search.promptTitle')} message={t('search.promptMessage')} />;
  if (isLoading) return <DelayedSpinner />;
  return <EmptyState icon={SearchX} title={t('search.noMatchTitle')} message={t('search.noMatchMessage')} />;
}

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const documents = useStoreQuery(loadSearchIndex);
  const [query, setQuery] = useState(String(route.params?.q ?? ''));
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const results = useMemo(() => searchDocuments(documents ?? [], terms), [documents, terms]);
  return (
    <ListScreen
      title={t('search.title')}
      actions={<ScanButton />}
      resetKey={terms.join(' ')}
      toolbar={
        <TextBox
          label={t('search.label')}
          hint={results.length > 0 ? t('search.resultCount', { count: results.length }) : undefined}
          role="searchbox"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
          maxLength={MAX_LINE_LENGTH}
          value={query}
          onChangeText={setQuery}
          // Not at each keystroke, because browsers limit how often a page may change its address.
          onBlur={() => navigation.isFocused() && navigation.setParams({ q: query || undefined })}
        />
      }
      items={results}
      getKey={(document) => formatRecordKey(document)}
      renderItem={(document) => <SearchResult document={document} terms={terms} />}
      emptyState={<EmptyResults hasTerms={terms.length > 0} isLoading={!documents} />}
    />
  );
}
