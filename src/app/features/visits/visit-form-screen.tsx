import { useIsMutating } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useWatch } from 'react-hook-form';
import { toCalendarDay } from '../../../domain/calendar-day';
import { ANSWER_NAMES } from '../../../domain/visits/visit-summary';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button, IconButton } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { useFormatter } from '../../ui/formatter';
import { Row } from '../../ui/layout';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { useDoubleTapGuard } from '../../ui/use-double-tap-guard';
import { PHOTO_IMPORT_KEY } from '../photos/photo-input';
import { NotesStep } from './notes-step';
import { QuestionStep } from './question-step';
import { StepIndicator } from './step-indicator';
import { loadVisitForm, NOTES_STEP_INDEX, useVisitForm, type VisitFormData } from './use-visit-form';
import { useWeatherFill } from './use-weather-fill';

function GuidedVisit({ data }: { data: VisitFormData }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { isGuarded } = useDoubleTapGuard();
  const form = useVisitForm(data);
  const fillWeather = useWeatherFill(form, data.apiary);
  const isImportingPhotos = useIsMutating({ mutationKey: PHOTO_IMPORT_KEY }) > 0;
  const [stepIndex, at] = useWatch({ control: form.control, name: ['stepIndex', 'at'] });
  const answers = useWatch({ control: form.control, name: ANSWER_NAMES });
  const question = ANSWER_NAMES[stepIndex];
  const answer = answers[stepIndex] ?? null;
  // A restored draft keeps its date, whose field is on the last step.
  const dateLabel = toCalendarDay(at) !== toCalendarDay(Date.now()) && formatRelativeDate(at);
  const showStep = (index: number) => form.setValue('stepIndex', index);

  return (
    <FormScreen
      form={form}
      title={t('visits.visitHive', { name: data.hive.name })}
      subtitle={[dateLabel, data.apiary?.name].filter(Boolean).join(' · ')}
      footer={
        <Row wraps>
          <IconButton
            variant="secondary"
            size="glove"
            label={t('visits.previous')}
            icon={ChevronLeft}
            isDisabled={stepIndex === 0}
            onPress={() => showStep(stepIndex - 1)}
          />
          {question && (
            <Button
              size="glove"
              fills
              label={t(answer === null ? 'visits.skip' : 'visits.next')}
              onPress={() => showStep(stepIndex + 1)}
            />
          )}
          <Button
            variant="primary"
            size="glove"
            fills
            label={t('common.save')}
            isBusy={isImportingPhotos}
            // Save appears where "Start a visit" was, so a double tap would store a blank visit.
            isDisabled={isGuarded && stepIndex === 0}
            // Only fields of the last step can be invalid.
            onPress={() => form.submitForm({ onInvalid: () => showStep(NOTES_STEP_INDEX) })}
          />
        </Row>
      }
    >
      <StepIndicator stepIndex={stepIndex} answers={answers} onSelect={showStep} />
      {question ? (
        <QuestionStep
          key={question}
          name={question}
          answer={answer}
          previousAnswer={data.previousAnswers?.[question] ?? null}
          onAnswer={(chosen) => form.setValue(question, chosen)}
          onAdvance={() => showStep(stepIndex + 1)}
        />
      ) : (
        <NotesStep form={form} data={data} onFillWeather={fillWeather} />
      )}
    </FormScreen>
  );
}

export function VisitFormScreen({ route }: ScreenProps<'VisitForm'>) {
  const data = useStoreSnapshot(loadVisitForm, route.params);
  return data ? <GuidedVisit data={data} /> : <FallbackScreen result={data} />;
}
