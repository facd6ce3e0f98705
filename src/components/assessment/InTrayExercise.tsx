import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScenarioStep } from '../../api/generated/assessmentsApi';
import { roomPalettes } from '../../theme/interviewPalette';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { RowCard } from '../common/RowCard';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { TimerBar } from '../interviews/TimerBar';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { type ExerciseProps, findChoice, setChoice } from './exercises';
import { MessageSheet, URGENCIES, URGENCY_APPEARANCES } from './MessageSheet';

export function InTrayExercise({
  scenario,
  submission,
  finishLabel,
  onChange,
  onFinish,
}: ExerciseProps): ReactElement {
  const { t } = useTranslation('interviews');
  const [openStep, setOpenStep] = useState<ScenarioStep>();
  const { accent, backdrop } = roomPalettes.competency;
  const remainingCount = scenario.steps.length - submission.choices.length;

  return (
    <Screen
      leading="close"
      backdrop={backdrop}
      headerCenter={
        <TimerBar durationSeconds={scenario.durationSeconds} color={accent} />
      }
      footer={
        <Button
          label={
            remainingCount > 0
              ? t('inTray.remaining', { count: remainingCount })
              : finishLabel
          }
          isDisabled={remainingCount > 0}
          onPress={onFinish}
        />
      }
    >
      <Row style={styles.trays}>
        {URGENCIES.map(urgency => (
          <Card
            key={urgency}
            outlineColor={URGENCY_APPEARANCES[urgency].color}
            style={styles.tray}
          >
            <Row gap={spacing.xs}>
              <Art
                name={URGENCY_APPEARANCES[urgency].art}
                size={sizes.artSmall + 4}
              />
              <ThemedText variant="heading">
                {
                  submission.choices.filter(
                    choice => choice.urgency === urgency,
                  ).length
                }
              </ThemedText>
            </Row>
            <ThemedText variant="captionStrong" align="center">
              {t(`inTray.urgencies.${urgency}`)}
            </ThemedText>
          </Card>
        ))}
      </Row>
      {scenario.steps.map(step => {
        const urgency = findChoice(submission, step.id)?.urgency;
        return (
          <RowCard
            key={step.id}
            art={step.speaker.art}
            accentColor={accent}
            title={step.title}
            subtitle={step.speaker.name}
            trailing={
              urgency ? (
                <Tag
                  label={t(`inTray.urgencies.${urgency}`)}
                  color={URGENCY_APPEARANCES[urgency].color}
                />
              ) : (
                <Tag isSolid label={t('inTray.unread')} color={colors.blue} />
              )
            }
            onPress={() => setOpenStep(step)}
          />
        );
      })}
      {openStep && (
        <MessageSheet
          step={openStep}
          initialChoice={findChoice(submission, openStep.id)}
          onClose={() => setOpenStep(undefined)}
          onDecide={choice => {
            onChange(setChoice(submission, choice));
            setOpenStep(undefined);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  trays: { alignItems: 'stretch' },
  tray: { flex: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
});
