import Crown from 'lucide-react-native/icons/crown';
import Droplet from 'lucide-react-native/icons/droplet';
import Egg from 'lucide-react-native/icons/egg';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import { ANSWER_NAMES, type AnswerName } from '../../../domain/visits/visit-summary';
import { useTranslation } from '../../text/use-translation';
import { type Glyph, Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { type Answer, describeAnswer } from './answers';

const ANSWER_ICONS: Record<AnswerName, Glyph> = {
  population: Users,
  brood: Egg,
  reserves: Droplet,
  aggressiveness: Zap,
  swarming: Wind,
  queenSeen: Crown,
};

interface StepIndicatorProps {
  stepIndex: number;
  /** In the order of `ANSWER_NAMES`. */
  answers: readonly (Answer | null)[];
  onSelect(stepIndex: number): void;
}

/** Shows which questions are answered, and jumps to any step in one tap. */
export function StepIndicator({ stepIndex, answers, onSelect }: StepIndicatorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const questionSteps = ANSWER_NAMES.map((name, index) => {
    const answer = answers[index] ?? null;
    const value = answer === null ? t('visits.notChecked') : describeAnswer(t, name, answer);
    return {
      label: t('common.labelledValue', { label: t(`visitTerms.names.${name}`), value }),
      icon: ANSWER_ICONS[name],
      key: name,
      answer,
    };
  });
  const steps = [...questionSteps, { label: t('visits.lastStep'), icon: NotebookPen, key: 'notes', answer: null }];
  return (
    <Row gap="none" role="tablist" aria-label={t('visits.steps')} style={styles.steps}>
      {steps.map(({ key, label, icon, answer }, index) => {
        const color = index === stepIndex ? 'paper' : 'ink';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={index === stepIndex}
            hitSlop={{ top: SPACE.sm, bottom: SPACE.sm }}
            onPress={() => onSelect(index)}
            style={[styles.step, answer !== null && styles.answeredStep, index === stepIndex && styles.currentStep]}
          >
            <Icon glyph={icon} color={color} size={typeof answer === 'number' ? 16 : 20} />
            {typeof answer === 'number' && (
              <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
                {answer}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Seven 48 dp targets need 336 of a 360 dp screen.
  steps: { marginHorizontal: -SPACE.xs, marginTop: -SPACE.sm, marginBottom: -SPACE.md },
  step: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minWidth: 0,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.paper,
  },
  answeredStep: { backgroundColor: colors.accentTint },
  currentStep: { backgroundColor: colors.ink },
}));
