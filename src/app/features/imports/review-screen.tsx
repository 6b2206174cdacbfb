import { useState } from 'react';
import type { ImportChoices, ImportSummary } from '../../../domain/imports/protocol';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { describeRequestError } from '../../ui/describe-request-error';
import { Stack } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ColumnRow, ColumnSheet } from './columns';
import { FileSettings } from './file-settings';
import { LoadingState } from './loading-state';
import { PreviewCard } from './preview-card';
import { useImportAction, useImportPreview, useImportRequest } from './queries';
import { QuestionCard } from './question-card';
import type { Review } from './review';

export function ReviewScreen({ draft }: { draft: ImportSummary }) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [editedColumnIndex, setEditedColumnIndex] = useState<number | null>(null);
  const request = useImportRequest(choices);
  const query = useImportPreview(draft.id, request);
  const start = useImportAction(draft.id, 'start');
  const frameProps = { title: t('imports.reviewTitle'), subtitle: draft.fileName };
  if (!query.data) {
    return (
      <Screen {...frameProps}>
        <LoadingState query={query} />
      </Screen>
    );
  }

  const updateChoices = (changes: ImportChoices) => setChoices({ ...choices, ...changes });
  const review: Review = {
    preview: query.data,
    choices,
    updateChoices,
    mapColumns: (indexes, mapping) =>
      updateChoices({
        columns: { ...choices.columns, ...Object.fromEntries(indexes.map((index) => [index, mapping])) },
      }),
    editColumn: setEditedColumnIndex,
  };
  const { table, questions, counts } = query.data;
  const [question] = questions;
  const footer = (
    <>
      {start.error && <Banner tone="red" message={describeRequestError(t, start.error)} />}
      <Button
        variant="primary"
        label={t('imports.start')}
        isBusy={query.isFetching || start.isPending}
        isDisabled={question !== undefined || Object.keys(counts).length === 0}
        onPress={() => start.mutate(request)}
      />
    </>
  );
  const overview =
    question && table ? (
      <QuestionCard question={question} table={table} review={review} />
    ) : (
      <PreviewCard preview={query.data} />
    );
  if (!table) {
    return (
      <Screen {...frameProps} footer={footer}>
        {overview}
        <FileSettings review={review} />
      </Screen>
    );
  }

  const editedColumn = table.columns.find(({ index }) => index === editedColumnIndex);
  return (
    <>
      <ListScreen
        {...frameProps}
        footer={footer}
        aside={overview}
        header={
          <Stack gap="xl">
            <FileSettings review={review} />
            <Section title={t('imports.columns')}>
              <Text variant="caption" color="muted">
                {t('imports.columnsHint')}
              </Text>
            </Section>
          </Stack>
        }
        items={table.columns.filter(({ samples }) => samples.length > 0)}
        getKey={({ index }) => String(index)}
        renderItem={(column) => <ColumnRow column={column} onPress={() => setEditedColumnIndex(column.index)} />}
      />
      {editedColumn && (
        <ColumnSheet
          column={editedColumn}
          kind={table.kind}
          onSave={(mapping) => review.mapColumns([editedColumn.index], mapping)}
          onClose={() => setEditedColumnIndex(null)}
        />
      )}
    </>
  );
}
