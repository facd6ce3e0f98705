import { StageScene } from './StageScene';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AssessmentScenario } from '../../api/generated/assessmentsApi';
import { roomPalettes } from '../../theme/interviewPalette';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { TimerBar } from '../interviews/TimerBar';
import { Screen } from '../layout/Screen';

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
  useAnnouncement(slideTexts[slideIndex]);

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
      <StageScene
        isLive
        art={scenario.art}
        slideText={slideTexts[slideIndex]}
        slideNumber={slideIndex + 1}
        slideCount={slideTexts.length}
        style={styles.stage}
      />
      <ThemedText color={colors.textMuted} align="center">
        {t('presentation.speak')}
      </ThemedText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
});
