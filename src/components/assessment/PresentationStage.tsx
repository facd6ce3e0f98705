import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssessmentScenario } from '../../api/generated/assessmentsApi';
import type { ArtName } from '../../theme/art.generated';
import { roomPalettes } from '../../theme/interviewPalette';
import { colors, radii, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';
import { RoomWall } from '../interviews/RoomWall';
import { TimerBar } from '../interviews/TimerBar';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';

const AUDIENCE_ART: ArtName[] = [
  'man_office_worker_light_skin_tone',
  'woman_office_worker_dark_skin_tone',
  'man_teacher_medium_dark_skin_tone',
];

interface PresentationStageProps {
  scenario: AssessmentScenario;
  slideTexts: string[];
  onFinish: () => void;
}

export function PresentationStage({
  scenario,
  slideTexts,
  onFinish,
}: PresentationStageProps): ReactElement {
  const { t } = useTranslation('interviews');
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === slideTexts.length - 1;
  const { accent, backdrop } = roomPalettes.strengths;

  return (
    <Screen
      leading="close"
      backdrop={backdrop}
      headerCenter={
        <TimerBar durationSeconds={scenario.durationSeconds} color={accent} />
      }
      footer={
        <Button
          label={t(
            isLastSlide
              ? 'presentation.takeQuestion'
              : 'presentation.nextSlide',
          )}
          onPress={isLastSlide ? onFinish : () => setSlideIndex(slideIndex + 1)}
        />
      }
    >
      <RoomWall formatId="strengths" style={styles.stage}>
        <View style={styles.projection}>
          <PopIn key={slideIndex} style={styles.slide}>
            <Art name={scenario.art} size={72} />
            <ThemedText
              variant="heading"
              color={colors.textOnAccent}
              align="center"
            >
              {slideTexts[slideIndex]}
            </ThemedText>
            <ThemedText variant="caption" color={colors.textMutedOnPaper}>
              {t('presentation.slide', {
                number: slideIndex + 1,
                total: slideTexts.length,
              })}
            </ThemedText>
          </PopIn>
        </View>
        <Row style={styles.audience}>
          {AUDIENCE_ART.map(art => (
            <Art key={art} name={art} size={76} />
          ))}
        </Row>
      </RoomWall>
      <ThemedText color={colors.textMuted} align="center">
        {t('presentation.speak')}
      </ThemedText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  projection: { flexGrow: 1, justifyContent: 'center' },
  slide: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.small,
    backgroundColor: colors.white,
  },
  audience: { justifyContent: 'space-evenly' },
});
