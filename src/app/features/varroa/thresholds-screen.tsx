import { THRESHOLD_FIELDS, VARROA_MEASURES } from '../../../domain/health/varroa';
import { createValues } from '../../../domain/records/row';
import { VARROA_PHASES } from '../../../domain/records/tables/varroa-counts';
import type { FormSource } from '../../data/form-source';
import { loadProfileFormSource } from '../../data/profile';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Section } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { NumberField } from '../../ui/form/number-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import { useFormatter } from '../../ui/formatter';
import { FallbackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';

function ThresholdsEditor({ source }: { source: FormSource<'profiles'> }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const form = useRecordForm(source);
  const defaults = createValues('profiles');
  return (
    <FormScreen form={form} title={t('varroa.thresholds')}>
      <Text color="muted">{t('varroa.thresholdsHint')}</Text>
      {VARROA_MEASURES.map((measure) => (
        <Section key={measure} title={t(`varroa.measures.${measure}`)}>
          {VARROA_PHASES.map((phase) => {
            const name = THRESHOLD_FIELDS[measure][phase];
            return (
              <NumberField
                key={phase}
                control={form.control}
                name={name}
                label={t(`healthTerms.varroaPhases.${phase}`)}
                hint={t('varroa.defaultThreshold', { threshold: formatNumber(defaults[name]) })}
              />
            );
          })}
        </Section>
      ))}
    </FormScreen>
  );
}

export function ThresholdsScreen() {
  const source = useStoreSnapshot(loadProfileFormSource, 'varroaThresholds');
  return source ? <ThresholdsEditor source={source} /> : <FallbackScreen result={source} />;
}
