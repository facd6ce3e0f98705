import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  ArcadeCareer,
  ArcadeProgress,
} from '../../api/generated/arcadeApi';
import type { GameEntry } from '../../games/gameCatalogue';
import { useSceneLayout } from '../../hooks/arcade/useSceneLayout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { gamePalettes } from '../../theme/arcadePalette';
import { sizes, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Glim } from '../common/Glim';
import { PopIn } from '../common/PopIn';
import { StatPill } from '../common/StatPill';
import { ThemedText } from '../common/ThemedText';
import { Confetti } from '../feedback/Confetti';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { EarnedXpPill } from './EarnedXpPill';
import type { GameOutcome } from './gameTypes';
import { GradientPanel } from './GradientPanel';

const GLIM_SIZE = 112;
const MAX_LESSON_COUNT = 3;
const MAX_CAREER_COUNT = 8;
/** The button appears under the game's keys, where one tap too many would dismiss the result. */
const REPLAY_DELAY_MS = 700;

interface GameResultProps {
  game: GameEntry;
  outcome: GameOutcome;
  previousBestScore: number;
  progress: ArcadeProgress | undefined;
  careers: ArcadeCareer[];
  onPlayAgain: () => void;
}

export function GameResult({
  game,
  outcome,
  previousBestScore,
  progress,
  careers,
  onPlayAgain,
}: GameResultProps): ReactElement {
  const { t } = useTranslation('arcade');
  const navigation = useNavigation();
  const { sceneScale } = useSceneLayout();
  const { score, summary, lessons, careerIds } = outcome;
  const { panel, backdrop } = gamePalettes[game.id];
  const isNewBest = score > previousBestScore;
  const metCareers = [...new Set(careerIds)]
    .slice(0, MAX_CAREER_COUNT)
    .flatMap(id => careers.filter(career => career.id === id));
  const [isReplayEnabled, setIsReplayEnabled] = useState(false);
  useAnnouncement(summary);
  useEffect(() => {
    const timeout = setTimeout(() => setIsReplayEnabled(true), REPLAY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Screen
      title={t(game.titleKey)}
      leading="close"
      backdrop={backdrop}
      footer={
        <Button
          label={t(game.id === 'robot-route' ? 'chooseLevel' : 'playAgain')}
          isDisabled={!isReplayEnabled}
          onPress={onPlayAgain}
        />
      }
    >
      <GradientPanel stops={panel} style={styles.panel}>
        <Row gap={spacing.lg}>
          <Glim
            pose={isNewBest ? 'cheer' : 'hello'}
            size={GLIM_SIZE * sceneScale}
          />
          <PopIn initialScale={0.5}>
            <ThemedText variant="subheading">
              {t(isNewBest ? 'newBest' : 'yourScore')}
            </ThemedText>
            <ThemedText variant="display">{formatNumber(score)}</ThemedText>
          </PopIn>
        </Row>
        <ThemedText align="center">{summary}</ThemedText>
        <Row isWrapping style={styles.pills}>
          <StatPill
            art="trophy"
            text={t('best', { score: Math.max(score, previousBestScore) })}
          />
          <EarnedXpPill gameId={game.id} score={score} progress={progress} />
        </Row>
        {isNewBest && <Confetti />}
      </GradientPanel>
      <Section title={t('whatYouLearned')}>
        <Card>
          {[...new Set(lessons)].slice(0, MAX_LESSON_COUNT).map(lesson => (
            <Row key={lesson} gap={spacing.md}>
              <Art name="light_bulb" size={sizes.artSmall} />
              <ThemedText style={styles.lesson}>{lesson}</ThemedText>
            </Row>
          ))}
        </Card>
      </Section>
      <Section title={t('careersToExplore')}>
        <Row isWrapping>
          {metCareers.map(({ id, title, art }) => (
            <Chip
              key={id}
              label={title}
              art={art}
              onPress={() =>
                navigation.navigate('CareerProfile', { careerId: id })
              }
            />
          ))}
        </Row>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, paddingVertical: spacing.lg },
  pills: { justifyContent: 'center', marginTop: spacing.sm },
  lesson: { flex: 1 },
});
