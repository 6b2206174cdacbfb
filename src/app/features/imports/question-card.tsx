import type { ImportField, ImportQuestion, TablePreview } from '../../../domain/imports/protocol';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, CardList } from '../../ui/card';
import { Select } from '../../ui/form/select-field';
import { Text } from '../../ui/text';
import { TableSetting } from './file-settings';
import { NameChoice } from './name-choice';
import { getColumnTitle, type Review } from './review';

interface QuestionProps {
  question: ImportQuestion;
  table: TablePreview;
  review: Review;
}

function ColumnSelect({
  field,
  columns,
  review,
}: {
  field: ImportField;
  columns: TablePreview['columns'];
  review: Review;
}) {
  const { t } = useTranslation();
  return (
    <Select
      label={t('imports.questions.missingColumn', { field: t(`importTerms.fields.${field}`) })}
      choices={columns.map((column) => ({ value: column.index, label: getColumnTitle(t, column) }))}
      value={null}
      onChange={(index: number) => review.mapColumns([index], { field })}
    />
  );
}

function QuestionFields({ question, table, review }: QuestionProps) {
  const { t } = useTranslation();
  const { columns } = table;
  switch (question.code) {
    case 'missingColumn':
      return <ColumnSelect field={question.field} columns={columns} review={review} />;
    case 'hive':
      return (
        <>
          <ColumnSelect field="hive" columns={columns} review={review} />
          <CardList>
            <NameChoice field="hive" review={review} />
          </CardList>
        </>
      );
    case 'dateColumn':
      return (
        <>
          <ColumnSelect
            field="date"
            columns={columns.filter(({ index }) => question.columnIndexes.includes(index))}
            review={review}
          />
          <Button
            label={t('imports.sideBySide')}
            onPress={() => review.mapColumns(question.columnIndexes, { field: 'date' })}
          />
        </>
      );
    case 'columnMeaning': {
      const isScore = Boolean(columns[question.columnIndex]?.scale);
      return (
        <>
          <Text>
            {t(isScore ? 'imports.questions.score' : 'imports.questions.columnMeaning', { column: question.column })}
          </Text>
          <Button
            label={t(isScore ? 'imports.setScale' : 'imports.chooseMeaning')}
            onPress={() => review.editColumn(question.columnIndex)}
          />
          {isScore && (
            <Button
              label={t('imports.keepInNotes')}
              onPress={() => review.mapColumns([question.columnIndex], { field: 'notes' })}
            />
          )}
        </>
      );
    }
    default: {
      const text = t(`imports.questions.${question.code}`, { value: 'value' in question ? question.value : '' });
      return <TableSetting name={question.code} table={table} review={review} question={text} />;
    }
  }
}

/** Asks one question at a time, because an answer may settle the next ones. */
export function QuestionCard(props: QuestionProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Badge tone="amber" label={t('imports.questionCount', { count: props.review.preview.questions.length })} />
      <QuestionFields {...props} />
    </Card>
  );
}
