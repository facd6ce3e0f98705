import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LessonStep } from '../../api/generated/classQuestsApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { sumNumbers } from '../../utils/arithmetic';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';

const STEP_COLORS = [
  colors.primary,
  colors.blue,
  colors.pink,
  colors.green,
  colors.orange,
  colors.lilac,
];

function getStepColor(index: number): string {
  return STEP_COLORS[index % STEP_COLORS.length];
}

function StepNumber({ index }: { index: number }): ReactElement {
  return (
    <ThemedText
      variant="captionStrong"
      color={colors.textOnAccent}
      maxFontSizeMultiplier={1}
    >
      {index + 1}
    </ThemedText>
  );
}

/** A bar of the lesson's time, divided between its steps, above the steps themselves. */
export function LessonPlan({ steps }: { steps: LessonStep[] }): ReactElement {
  const { t } = useTranslation('teacher');
  const totalMinutes = sumNumbers(steps.map(({ minutes }) => minutes));
  return (
    <Section
      title={t('lesson.plan')}
      note={t('lesson.minutes', { minutes: totalMinutes })}
    >
      <Card style={styles.card}>
        <Row aria-hidden gap={2} style={styles.bar}>
          {steps.map(({ minutes, text }, index) => (
            <View
              key={text}
              style={[
                styles.segment,
                { flex: minutes, backgroundColor: getStepColor(index) },
              ]}
            >
              <StepNumber index={index} />
            </View>
          ))}
        </Row>
        {steps.map(({ minutes, text }, index) => (
          <Row key={text} accessible gap={spacing.md} style={styles.step}>
            <View
              style={[styles.marker, { backgroundColor: getStepColor(index) }]}
            >
              <StepNumber index={index} />
            </View>
            <ThemedText style={styles.text}>
              <ThemedText variant="bodyStrong" color={getStepColor(index)}>
                {`${t('lesson.minutes', { minutes })}  `}
              </ThemedText>
              {text}
            </ThemedText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  bar: { overflow: 'hidden', borderRadius: radii.small },
  segment: { alignItems: 'center', paddingVertical: spacing.xs },
  step: { alignItems: 'flex-start' },
  marker: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
