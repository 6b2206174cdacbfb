import { useState } from 'react';
import { FlatList } from 'react-native';
import type { ImportDetail, ImportProblem } from '../../../domain/imports/protocol';
import { joinDetails } from '../../../domain/strings';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { SheetFrame } from '../../ui/sheet';

function ProblemRow({ problem: { sheet, row, code, field, value = '', issue } }: { problem: ImportProblem }) {
  const { t } = useTranslation();
  const cause = issue
    ? t(`validation.${issue.code}`, { limit: issue.limit })
    : t(`imports.problems.${code}`, { field: field ? t(`importTerms.fields.${field}`) : '', value });
  return <ListRow title={joinDetails([t('imports.row', { row }), sheet])} subtitle={cause} />;
}

/** Counts the rows that are left out, and opens their list. */
export function ProblemsBanner({ problemCount, problems }: Pick<ImportDetail, 'problemCount' | 'problems'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (problemCount === 0) return null;
  const title = t('imports.problemCount', { count: problemCount });
  const unlistedCount = problemCount - problems.length;
  return (
    <>
      <Banner
        tone="amber"
        message={title}
        action={<Button variant="plain" label={t('imports.showProblems')} onPress={() => setIsOpen(true)} />}
      />
      {isOpen && (
        <SheetFrame title={title} onClose={() => setIsOpen(false)}>
          <FlatList
            tabIndex={0}
            data={problems}
            renderItem={({ item }) => <ProblemRow problem={item} />}
            ListFooterComponent={
              unlistedCount > 0 ? <ListRow title={t('imports.moreProblems', { unlistedCount })} /> : null
            }
          />
        </SheetFrame>
      )}
    </>
  );
}
