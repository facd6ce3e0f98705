import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors } from '../../../theme/tokens';
import { matchesSolution, type Step } from '../../../utils/tasks/stepAnswers';
import { Card } from '../../common/Card';
import { Glim } from '../../common/Glim';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';

interface StepFeedbackProps {
  step: Extract<Step, { solution: number[] }>;
  selection: number[];
}

export function StepFeedback({
  step,
  selection,
}: StepFeedbackProps): ReactElement {
  const { t } = useTranslation('tasks');
  const isCorrect = matchesSolution(step.solution, selection);
  const color = isCorrect ? colors.success : colors.warning;
  const { verdict, message } =
    step.type === 'choice'
      ? {
          verdict: step.options[selection[0]].rating,
          message: step.options[selection[0]].outcome,
        }
      : ({
          verdict: isCorrect ? 'correct' : 'incorrect',
          message: step.explanation,
        } as const);
  const title = t(`player.verdicts.${verdict}`);
  useAnnouncement(`${title} ${message}`);

  return (
    <PopIn>
      <Card outlineColor={color}>
        <Row style={styles.row}>
          <Glim pose={isCorrect ? 'cheer' : 'think'} size={56} />
          <View style={styles.text}>
            <ThemedText variant="subheading" color={color}>
              {title}
            </ThemedText>
            <ThemedText>{message}</ThemedText>
          </View>
        </Row>
      </Card>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
