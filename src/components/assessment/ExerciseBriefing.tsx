import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AssessmentScenario } from '../../api/generated/assessmentsApi';
import { roomPalettes } from '../../theme/interviewPalette';
import { colors, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Floating } from '../common/Floating';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { RoomWall } from '../interviews/RoomWall';
import { Screen } from '../layout/Screen';
import { EXERCISE_ROOMS } from './exercises';

interface ExerciseBriefingProps {
  scenario: AssessmentScenario;
  title: string;
  onStart: () => void;
}

export function ExerciseBriefing({
  scenario,
  title,
  onStart,
}: ExerciseBriefingProps): ReactElement {
  const { t } = useTranslation('interviews');
  const formatId = EXERCISE_ROOMS[scenario.exercise];
  return (
    <Screen
      leading="close"
      title={title}
      backdrop={roomPalettes[formatId].backdrop}
      footer={<Button label={t('run.start')} onPress={onStart} />}
    >
      <RoomWall formatId={formatId} style={styles.poster}>
        <Floating>
          <Art name={scenario.art} size={128} />
        </Floating>
        <ThemedText variant="title" align="center">
          {scenario.title}
        </ThemedText>
      </RoomWall>
      <Card isPaper>
        <ThemedText variant="subheading" color={colors.textOnAccent}>
          {t('run.brief')}
        </ThemedText>
        <ThemedText color={colors.textOnAccent}>{scenario.brief}</ThemedText>
      </Card>
      <Notice message={t(`exercises.${scenario.exercise}.tip`)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
