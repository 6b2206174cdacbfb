import type { ParseKeys } from 'i18next';
import { memo, useRef } from 'react';
import { View } from 'react-native';
import { SCORE_NAMES } from '../../../domain/records/tables/visits';
import type { AnswerName, VisitAnswers } from '../../../domain/visits/visit-summary';
import { useTranslation } from '../../text/use-translation';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE, TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../ui/use-double-tap-guard';
import { type Answer, describeAnswer, listAnswers } from '../visits/answers';

interface AnswerGridProps {
  answers: VisitAnswers;
  previousAnswers: VisitAnswers | null;
  /** Receives null when the selected answer is pressed again, unless that is a double tap. */
  onAnswer(name: AnswerName, answer: Answer | null): void;
}

interface AnswerRowProps extends Pick<AnswerGridProps, 'onAnswer'> {
  name: AnswerName;
  answer: Answer | null;
  previousAnswer: Answer | null;
}

const AnswerRow = memo(function AnswerRow({ name, answer, previousAnswer, onAnswer }: AnswerRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = listAnswers(name);
  const label = name === 'queenSeen' ? describeAnswer(t, name, true) : t(`visitTerms.names.${name}`);
  const lastPressAt = useRef(0);

  function toggleOption(option: Answer): void {
    const isDoubleTap = Date.now() - lastPressAt.current < DOUBLE_TAP_TIMEOUT_MS;
    lastPressAt.current = Date.now();
    onAnswer(name, option === answer && !isDoubleTap ? null : option);
  }

  function renderOption(option: Answer, index: number) {
    const isScore = typeof option === 'number';
    const isSelected = option === answer;
    const isPrevious = option === previousAnswer;
    const text = isScore ? String(option) : t(`rounds.shortAnswers.${option}` as ParseKeys);
    const description = isScore ? `${option} ${describeAnswer(t, name, option)}` : text;
    return (
      <Touchable
        key={text}
        role="radio"
        aria-checked={isSelected}
        aria-label={isPrevious ? `${description} (${t('visits.lastTime')})` : description}
        onPress={() => toggleOption(option)}
        style={[styles.option, index > 0 && styles.divider, isSelected && styles.selectedOption]}
      >
        <Text variant={isScore ? 'title' : 'label'} color={isSelected ? 'paper' : 'ink'} maxFontSizeMultiplier={1.5}>
          {text}
        </Text>
        {isPrevious && <View style={styles.previousMark} />}
      </Touchable>
    );
  }

  return (
    <View style={styles.question}>
      <Row wraps gap="none" style={styles.labels}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {typeof answer === 'number' && <Text variant="label">{describeAnswer(t, name, answer)}</Text>}
        {answer === null && typeof options[0] === 'number' && (
          <Text variant="caption" color="muted">
            {describeAnswer(t, name, 1)} – {describeAnswer(t, name, options.length)}
          </Text>
        )}
      </Row>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(renderOption)}
      </View>
    </View>
  );
});

/** The six questions as five rows of glove-sized targets, which fit a 360 × 640 screen and grow on a taller one. */
export function AnswerGrid({ answers, previousAnswers, onAnswer }: AnswerGridProps) {
  const styles = useStyles();
  const renderRow = (name: AnswerName) => (
    <AnswerRow
      key={name}
      name={name}
      answer={answers[name]}
      previousAnswer={previousAnswers?.[name] ?? null}
      onAnswer={onAnswer}
    />
  );
  return (
    <View style={styles.grid}>
      {SCORE_NAMES.map(renderRow)}
      <View style={styles.questionPair}>
        {renderRow('swarming')}
        {renderRow('queenSeen')}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexGrow: 1 },
  question: { flexGrow: 1 },
  questionPair: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', columnGap: SPACE.sm },
  labels: {
    flexGrow: 1,
    justifyContent: 'space-between',
    alignContent: 'flex-end',
    padding: 1,
    paddingHorizontal: SPACE.xs,
  },
  options: {
    flexGrow: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  option: { flexGrow: 1, minHeight: TARGET.glove, minWidth: TARGET.glove, alignItems: 'center' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.outline },
  selectedOption: { backgroundColor: colors.ink },
  previousMark: {
    position: 'absolute',
    bottom: 6,
    width: 20,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.amber,
  },
}));
