import { useEffect, useEffectEvent, useState } from 'react';
import type { AnswerName } from '../../../domain/visits/visit-summary';
import { useTranslation } from '../../text/use-translation';
import { Badge } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE, TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { type Answer, describeAnswer, listAnswers } from './answers';

/** The answer stays visible this long, and a glove's accidental second tap cannot answer the next question. */
const ADVANCE_DELAY_MS = 150;

interface QuestionStepProps {
  name: AnswerName;
  answer: Answer | null;
  previousAnswer: Answer | null;
  onAnswer(answer: Answer | null): void;
  onAdvance(): void;
}

export function QuestionStep({ name, answer, previousAnswer, onAnswer, onAdvance }: QuestionStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isAdvancing, setIsAdvancing] = useState(false);
  const advanceStep = useEffectEvent(onAdvance);
  const question = t(`visits.questions.${name}`);
  useAnnouncement(question);

  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setTimeout(() => advanceStep(), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing]);

  function chooseAnswer(chosen: Answer | null): void {
    onAnswer(chosen);
    setIsAdvancing(true);
  }

  return (
    <Stack style={styles.step}>
      <Stack aria-live="polite">
        <Heading variant="title">{question}</Heading>
      </Stack>
      <Stack gap="sm" role="radiogroup" aria-label={t(`visitTerms.names.${name}`)} style={styles.step}>
        {listAnswers(name).map((option) => {
          const color = option === answer ? 'paper' : 'ink';
          return (
            <Touchable
              key={String(option)}
              role="radio"
              aria-checked={option === answer}
              disabled={isAdvancing}
              onPress={() => chooseAnswer(option)}
              style={[styles.option, option === answer && styles.selectedOption]}
            >
              {typeof option === 'number' && (
                <Text variant="title" color={color} style={styles.score}>
                  {option}
                </Text>
              )}
              <Text variant="strong" color={color} style={styles.word}>
                {describeAnswer(t, name, option)}
              </Text>
              {option === previousAnswer && (
                <Stack>
                  <Badge label={t('visits.lastTime')} />
                </Stack>
              )}
            </Touchable>
          );
        })}
      </Stack>
      {answer !== null && !isAdvancing && (
        <Button variant="plain" size="glove" label={t('visits.notChecked')} onPress={() => chooseAnswer(null)} />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexGrow: 1 },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    minHeight: TARGET.glove,
    maxHeight: 2 * TARGET.glove,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selectedOption: { backgroundColor: colors.ink, borderColor: colors.ink },
  score: { minWidth: SPACE.xl },
  word: { flexGrow: 1, fontSize: 20 },
}));
