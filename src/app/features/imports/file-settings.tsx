import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  IMPORT_KINDS,
  type ImportField,
  type TablePreview,
} from '../../../domain/imports/protocol';
import { useTranslation } from '../../text/use-translation';
import { CardList } from '../../ui/card';
import { Select } from '../../ui/form/select-field';
import { Stack } from '../../ui/layout';
import { NameChoice } from './name-choice';
import type { Review } from './review';

const SETTING_NAMES = ['table', 'kind', 'dateOrder', 'decimalMark'] as const;

interface TableSettingProps {
  name: (typeof SETTING_NAMES)[number];
  table: TablePreview;
  review: Review;
  /** Replaces the label, and hides the guess, so that the keeper makes the choice. */
  question?: string;
}

export function TableSetting({ name, table, review: { choices, updateChoices }, question }: TableSettingProps) {
  const { t } = useTranslation();
  const label = question ?? t(`imports.settings.${name}`);
  switch (name) {
    case 'table':
      return (
        <Select
          label={label}
          choices={table.tableNames.map((tableName, value) => ({ value, label: tableName }))}
          value={question ? null : table.tableIndex}
          onChange={(tableIndex) => updateChoices({ tableIndex, kind: undefined, columns: undefined })}
        />
      );
    case 'kind':
      return (
        <Select
          label={label}
          choices={IMPORT_KINDS.map((value) => ({ value, label: t(`imports.kinds.${value}`) }))}
          value={question ? null : table.kind}
          onChange={(kind) => updateChoices({ kind, columns: undefined })}
        />
      );
    case 'dateOrder':
      return (
        <Select
          label={label}
          choices={DATE_ORDERS.map((value) => ({ value, label: t(`imports.dateOrders.${value}`) }))}
          value={question ? null : table.dateOrder}
          onChange={(dateOrder) => updateChoices({ dateOrder })}
        />
      );
    case 'decimalMark':
      return (
        <Select
          label={label}
          choices={DECIMAL_MARKS.map((value) => ({
            value,
            label: t(value === ',' ? 'imports.decimalComma' : 'imports.decimalPoint'),
          }))}
          value={choices.decimalMark ?? null}
          onChange={(decimalMark) => updateChoices({ decimalMark })}
        />
      );
  }
}

/** The choices that apply to the whole file, except those that are still open questions. */
export function FileSettings({ review }: { review: Review }) {
  const { table, source, questions } = review.preview;
  const hasOpenQuestion = (name: string) => questions.some(({ code }) => code === name);
  const lacksColumn = (name: ImportField) =>
    table ? table.columns.every(({ field }) => field !== name) : source === 'broodMinder';
  const relevance = {
    table: Number(table?.tableNames.length) > 1,
    kind: true,
    dateOrder: Boolean(table?.dateOrder),
    decimalMark: Boolean(review.choices.decimalMark),
  };
  const nameFields = (['hive', 'apiary'] as const).filter((field) => lacksColumn(field) && !hasOpenQuestion(field));
  return (
    <Stack gap="lg">
      {table &&
        SETTING_NAMES.filter((name) => relevance[name] && !hasOpenQuestion(name)).map((name) => (
          <TableSetting key={name} name={name} table={table} review={review} />
        ))}
      {nameFields.length > 0 && (
        <CardList>
          {nameFields.map((field) => (
            <NameChoice key={field} field={field} review={review} />
          ))}
        </CardList>
      )}
    </Stack>
  );
}
