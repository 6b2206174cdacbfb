import { isId } from '../../../domain/id';
import { useTranslation } from '../../text/use-translation';
import type { ScreenProps } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { LoadingState } from './loading-state';
import { useImportDetail } from './queries';
import { ResultScreen } from './result-screen';
import { ReviewScreen } from './review-screen';
import { StartScreen } from './start-screen';

function UploadedFileScreen({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const query = useImportDetail(importId);
  if (!query.data) {
    return (
      <Screen title={t('imports.title')}>
        <LoadingState query={query} />
      </Screen>
    );
  }
  return query.data.status === 'draft' ? (
    <ReviewScreen draft={query.data} />
  ) : (
    <ResultScreen detail={query.data} pollError={query.error} />
  );
}

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const importId = route.params?.importId;
  return isId(importId) ? <UploadedFileScreen key={importId} importId={importId} /> : <StartScreen />;
}
