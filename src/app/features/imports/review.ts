import type { TFunction } from 'i18next';
import type { Column, ColumnMapping, ImportChoices, ImportPreview } from '../../../domain/imports/protocol';

/** The state that the parts of the review screen share. */
export interface Review {
  preview: ImportPreview;
  choices: ImportChoices;
  updateChoices(changes: ImportChoices): void;
  mapColumns(columnIndexes: number[], mapping: ColumnMapping): void;
  editColumn(columnIndex: number): void;
}

export function getColumnTitle(t: TFunction, { header, index }: Column): string {
  return header || t('imports.unnamedColumn', { number: index + 1 });
}
