import { defineText } from '../../domain/text/define-text';

export const taskExport = defineText({
  en: { action: 'Export to my calendar', fileName: 'hivelog-tasks' },
  fr: { action: 'Exporter vers mon agenda', fileName: 'hivelog-taches' },
});
