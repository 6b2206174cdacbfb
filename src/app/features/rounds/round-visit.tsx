import { useIsMutating } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { toCalendarDay } from '../../../domain/calendar-day';
import { isBlankVisit, pickRepeatableAnswers, type Round } from '../../../domain/rounds/round';
import { ANSWER_NAMES, type AnswerName } from '../../../domain/visits/visit-summary';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { RestoredDraftBanner } from '../../ui/form/form-screen';
import { useFormatter } from '../../ui/formatter';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { FallbackScreen, ScreenFrame } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { CONTENT_MAX_WIDTH, SPACE } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useDoubleTapGuard } from '../../ui/use-double-tap-guard';
import { PHOTO_IMPORT_KEY } from '../photos/photo-input';
import type { Answer } from '../visits/answers';
import { NotesStep } from '../visits/notes-step';
import { useVisitForm } from '../visits/use-visit-form';
import { useWeatherFill } from '../visits/use-weather-fill';
import { AnswerGrid } from './answer-grid';
import { NoteStrip, NoteText } from './note-strip';
import { loadRoundStep, type RoundStep } from './round-step';
import { RoundTasks } from './round-tasks';
import { putRound } from './stored-rounds';

interface RoundVisitProps {
  round: Round;
  /** Receives the round as it was stored, in the visit's transaction. */
  onSaved(round: Round): void;
  /** Stores the position. Null moves past the last hive. */
  onSelectHive(hiveId: string | null): void;
  onOpenSummary(): void;
}

/** It also gives the visit's date when that is not today, as with an old draft. */
function StepProgress({ step: { formData, hiveIndex, hiveCount }, visitAt }: { step: RoundStep; visitAt: number }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const position = t('rounds.position', { number: hiveIndex + 1, total: hiveCount });
  const isToday = toCalendarDay(visitAt) === toCalendarDay(Date.now());
  useAnnouncement(`${formData.hive.name}, ${position}`);
  return (
    <Row style={styles.progress}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
        {isToday ? position : `${position} · ${formatRelativeDate(visitAt)}`}
      </Text>
      <Stack fills>
        <ProgressBar label={position} fraction={(hiveIndex + 1) / hiveCount} />
      </Stack>
    </Row>
  );
}

function HiveStep({ step, round, onSaved, onSelectHive, onOpenSummary }: RoundVisitProps & { step: RoundStep }) {
  const { t } = useTranslation();
  const { formData, lastNote, lastAnswers, previousHiveId, nextHiveId } = step;
  const { hive, source } = formData;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isGuarded, releaseGuard } = useDoubleTapGuard();

  const advanceRound = (visitId: string): Round => ({
    ...round,
    currentHiveId: nextHiveId,
    visitIdsByHiveId: { ...round.visitIdsByHiveId, [hive.id]: visitId },
  });
  const form = useVisitForm(formData, {
    // The next hive is the confirmation. A toast would cover its controls.
    getFeedback: () => ({}),
    extendBatch: (batch, visitId) => putRound(batch, advanceRound(visitId)),
    onSaved: (visitId) => onSaved(advanceRound(visitId)),
  });
  const fillWeather = useWeatherFill(form, formData.apiary);
  const isImportingPhotos = useIsMutating({ mutationKey: PHOTO_IMPORT_KEY }) > 0;
  const isBusy = isImportingPhotos || form.formState.isSubmitting;
  const values = form.watch();
  const repeatableAnswers = pickRepeatableAnswers(values, lastAnswers);
  const canSave = source.record !== null || !isBlankVisit(values) || values.newPhotos.length > 0 || values.hasFollowUp;

  // The first input makes a new round resumable.
  const storeNewRound = useEffectEvent(() => step.hiveIndex === 0 && onSelectHive(hive.id));
  useEffect(() => {
    if (canSave) storeNewRound();
  }, [canSave]);

  // Stable, so that a tap renders only its own row.
  const { setValue } = form;
  const setAnswer = useCallback(
    (name: AnswerName, answer: Answer | null) => {
      releaseGuard();
      setValue(name, answer);
    },
    [releaseGuard, setValue],
  );

  function repeatAnswers(): void {
    for (const name of ANSWER_NAMES) setAnswer(name, repeatableAnswers[name] ?? values[name]);
  }

  function completeStep(): void {
    // Only the fields in the sheet can be invalid.
    if (canSave) void form.submitForm({ onInvalid: () => setIsSheetOpen(true) });
    else onSelectHive(nextHiveId);
  }

  const footer = (
    <Row style={styles.footer}>
      <IconButton
        variant="secondary"
        size="glove"
        label={t('rounds.previousHive')}
        icon={ChevronLeft}
        isDisabled={isBusy || previousHiveId === null}
        onPress={() => onSelectHive(previousHiveId)}
      />
      <Stack fills>
        <Button
          size="glove"
          fills
          label={t('rounds.repeatAnswers')}
          isDisabled={Object.keys(repeatableAnswers).length === 0}
          onPress={repeatAnswers}
        />
      </Stack>
      <View style={styles.mainAction}>
        <Button
          variant={canSave ? 'primary' : 'secondary'}
          size="glove"
          fills
          label={t(canSave ? 'common.save' : 'visits.skip')}
          isDisabled={isGuarded || isImportingPhotos}
          onPress={completeStep}
        />
      </View>
    </Row>
  );

  return (
    <ScreenFrame
      title={hive.name}
      subtitle={<StepProgress step={step} visitAt={values.at || source.baseline.at} />}
      actions={<IconButton label={t('rounds.summary')} icon={ListChecks} isDisabled={isBusy} onPress={onOpenSummary} />}
      footer={footer}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <RestoredDraftBanner form={form} />
        <NoteStrip note={values.notes && values.at ? values : lastNote} onPress={() => setIsSheetOpen(true)} />
        <RoundTasks hiveId={hive.id} roundStartedAt={round.startedAt} initialTasks={step.tasks} />
        <AnswerGrid answers={values} previousAnswers={lastAnswers} onAnswer={setAnswer} />
      </ScrollView>
      {isSheetOpen && (
        <Sheet title={hive.name} onClose={() => setIsSheetOpen(false)}>
          {lastNote && (
            <Card>
              <NoteText note={lastNote} />
            </Card>
          )}
          <NotesStep form={form} data={formData} onFillWeather={fillWeather} onDeleted={onOpenSummary} />
          <Button
            variant="primary"
            size="glove"
            label={t('rounds.closeDetails')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </ScreenFrame>
  );
}

export function RoundVisit(props: RoundVisitProps) {
  // The previous hive stays on screen until the next one has loaded, so that nothing flashes in between.
  const step = useStoreSnapshot(loadRoundStep, props.round);
  return step ? <HiveStep key={step.formData.hive.id} step={step} {...props} /> : <FallbackScreen result={step} />;
}

const styles = StyleSheet.create({
  progress: { paddingRight: SPACE.sm },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH.narrow,
    alignSelf: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  footer: { alignItems: 'stretch', marginHorizontal: -SPACE.sm },
  // Skip is as wide as Save, so that the second tap of a double tap lands on the guarded button.
  mainAction: { minWidth: 132 },
});
