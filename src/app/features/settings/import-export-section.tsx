import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from '../../text/use-translation';
import { CardList, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { ExportEverythingButton } from '../exports/export-everything-button';

export function ImportExportSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('imports.section')}>
      <CardList>
        <ListRow
          icon={FileUp}
          title={t('imports.title')}
          subtitle={t('imports.hint')}
          onPress={() => navigation.navigate('Import')}
        />
      </CardList>
      <ExportEverythingButton />
      <Text variant="caption" color="muted">
        {t('imports.exportHint')}
      </Text>
    </Section>
  );
}
