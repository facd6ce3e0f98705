import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import type { ArcadeCareer } from '../../../api/generated/arcadeApi';
import { getItemAt, getItemById } from '../../../games/collections';
import {
  createSortState,
  getFallDurationMs,
  isSortGameOver,
  sortJob,
  STARTING_LIVES,
} from '../../../games/sector-sort/rules';
import { useFeedback } from '../../../hooks/useFeedback';
import { gamePalettes } from '../../../theme/arcadePalette';
import { applyOpacity, colors, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Floating } from '../../common/Floating';
import { PopIn } from '../../common/PopIn';
import { Tag } from '../../common/Tag';
import { GameKey } from '../GameKey';
import { GameLayout } from '../GameLayout';
import type { GameProps } from '../gameTypes';
import { GradientPanel } from '../GradientPanel';
import { HeartRow } from '../HeartRow';
import { KeyRow } from '../KeyRow';
import { ScorePill } from '../ScorePill';
import { FallingJobCard } from './FallingJobCard';

const BIN_COLORS = [colors.primary, colors.green, colors.lilac];

export function SectorSortGame({
  content,
  seed,
  isRelaxed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const [state, setState] = useState(() =>
    createSortState(content.careers, content.sectorSort, seed),
  );
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const job = getItemAt(state.jobs, state.jobIndex);
  const previousCareer = state.jobs[state.jobIndex - 1]?.career;

  function describeSector({ title, sectorId }: ArcadeCareer): string {
    return t('sectorSort.belongsTo', {
      title,
      sector: getItemById(content.sectors, sectorId).name,
    });
  }

  function landJob(sectorId: string | null): void {
    const nextState = sortJob(state, sectorId);
    playFeedback(nextState.combo > 0 ? 'correct' : 'mistake');
    if (!isSortGameOver(nextState)) {
      setState(nextState);
      return;
    }
    const { score, jobIndex, missedCareers, jobs } = nextState;
    onFinish({
      score,
      summary: t('sectorSort.summary', {
        sorted: jobIndex - missedCareers.length,
        total: jobs.length,
      }),
      lessons: [t('sectorSort.lesson'), ...missedCareers.map(describeSector)],
      careerIds: [
        ...missedCareers,
        ...jobs.slice(0, jobIndex).map(({ career }) => career),
      ].map(({ id }) => id),
    });
  }

  return (
    <GameLayout
      isScrollable={false}
      fraction={state.jobIndex / state.jobs.length}
      status={
        <>
          <HeartRow remainingCount={state.lives} totalCount={STARTING_LIVES} />
          <ScorePill score={state.score} />
        </>
      }
      footer={
        <KeyRow>
          {job.targetSectorIds.map((sectorId, index) => {
            const { name, art } = getItemById(content.sectors, sectorId);
            return (
              <GameKey
                key={sectorId}
                label={name}
                color={getItemAt(BIN_COLORS, index)}
                onPress={() => landJob(sectorId)}
              >
                <Art name={art} size={sizes.touchTarget} />
              </GameKey>
            );
          })}
        </KeyRow>
      }
    >
      <GradientPanel
        stops={gamePalettes['sector-sort'].panel}
        onLayout={event => setArea(event.nativeEvent.layout)}
      >
        <View style={styles.columns}>
          {job.targetSectorIds.map((sectorId, index) => (
            <View
              key={sectorId}
              style={[
                styles.column,
                {
                  borderColor: getItemAt(BIN_COLORS, index),
                  backgroundColor: applyOpacity(
                    colors.white,
                    index % 2 ? 0.07 : 0,
                  ),
                },
              ]}
            />
          ))}
        </View>
        <Floating style={styles.highCloud}>
          <Art name="cloud" size={84} />
        </Floating>
        <Floating durationMs={3400} style={styles.lowCloud}>
          <Art name="cloud" size={60} />
        </Floating>
        {previousCareer && (
          <PopIn key={`verdict-${state.jobIndex}`} style={styles.verdict}>
            <Tag
              isSolid
              color={state.combo > 0 ? colors.success : colors.error}
              label={
                state.combo > 0
                  ? t('sectorSort.combo', { combo: state.combo })
                  : describeSector(previousCareer)
              }
            />
          </PopIn>
        )}
        {area && (
          <FallingJobCard
            key={state.jobIndex}
            job={job}
            area={area}
            durationMs={getFallDurationMs(state.jobIndex)}
            isFalling={!isRelaxed}
            onLand={landJob}
          />
        )}
      </GradientPanel>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1, borderBottomWidth: spacing.sm },
  highCloud: {
    position: 'absolute',
    top: '10%',
    left: -spacing.sm,
    opacity: 0.6,
  },
  lowCloud: {
    position: 'absolute',
    top: '48%',
    right: spacing.sm,
    opacity: 0.45,
  },
  verdict: { position: 'absolute', bottom: spacing.lg, maxWidth: '92%' },
});
