import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ArcadeCareer, RouteStep } from '../../../api/generated/arcadeApi';
import { toggleItem } from '../../../games/collections';
import {
  calculateRoutePoints,
  checkRoute,
  countDetours,
  findDirectRoutes,
  MAX_ROUTE_LENGTH,
  type RoutePuzzle,
} from '../../../games/route-builder/rules';
import { useFeedback } from '../../../hooks/useFeedback';
import { colors, spacing } from '../../../theme/tokens';
import { formatRoute } from '../../../utils/arcade/formatRoute';
import { Button } from '../../common/Button';
import { ThemedText } from '../../common/ThemedText';
import { Notice } from '../../feedback/Notice';
import { Grid } from '../../layout/Grid';
import { GameLayout } from '../GameLayout';
import { KeyRow } from '../KeyRow';
import { RoundVerdict } from '../RoundVerdict';
import { ScorePill } from '../ScorePill';
import { River } from './River';
import { StepStone } from './StepStone';

interface RouteRoundProps {
  puzzle: RoutePuzzle;
  career: ArcadeCareer;
  /** The routes to this career from earlier rounds, which cannot be used again. */
  foundRoutes: RouteStep[][];
  fraction: number;
  score: number;
  onComplete: (route: RouteStep[], points: number) => void;
}

export function RouteRound({
  puzzle,
  career,
  foundRoutes,
  fraction,
  score,
  onComplete,
}: RouteRoundProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const [route, setRoute] = useState<RouteStep[]>([]);
  const [problem, setProblem] = useState<string | null>(null);
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const [points, setPoints] = useState<number | null>(null);
  const isCrossed = points !== null;

  function toggleStep(step: RouteStep): void {
    playFeedback('tap');
    setProblem(null);
    setRoute(toggleItem(route, step).slice(0, MAX_ROUTE_LENGTH));
  }

  function submitRoute(): void {
    const verdict = checkRoute(puzzle, route, foundRoutes);
    playFeedback(verdict.kind === 'valid' ? 'correct' : 'mistake');
    if (verdict.kind === 'valid') {
      setPoints(
        calculateRoutePoints(countDetours(puzzle, route), failedAttemptCount),
      );
      return;
    }
    setFailedAttemptCount(failedAttemptCount + 1);
    setProblem(
      t(`routeBuilder.problems.${verdict.kind}`, {
        step: 'step' in verdict ? verdict.step.label : '',
      }),
    );
  }

  function revealRoute(): void {
    setRoute(
      findDirectRoutes(puzzle).find(
        direct => checkRoute(puzzle, direct, foundRoutes).kind === 'valid',
      ) ?? [],
    );
    setPoints(0);
  }

  return (
    <GameLayout
      fraction={fraction}
      status={<ScorePill score={score + (points ?? 0)} />}
      footer={
        isCrossed ? (
          <RoundVerdict
            isSuccess={points > 0}
            title={
              points > 0
                ? t('routeBuilder.crossed', { points })
                : t('routeBuilder.example')
            }
            message={formatRoute(route)}
            onContinue={() => onComplete(route, points)}
          />
        ) : (
          <>
            {problem !== null && <Notice tone="warning" message={problem} />}
            <KeyRow>
              {failedAttemptCount > 0 && (
                <Button
                  label={t('routeBuilder.showMe')}
                  variant="secondary"
                  onPress={revealRoute}
                />
              )}
              <Button
                label={t('routeBuilder.cross')}
                isDisabled={route.length === 0}
                onPress={submitRoute}
              />
            </KeyRow>
          </>
        )
      }
    >
      <View>
        <ThemedText role="heading" variant="heading">
          {career.title}
        </ThemedText>
        <ThemedText variant="caption" color={colors.textMuted}>
          {foundRoutes[0]
            ? t('routeBuilder.findAnother', {
                route: formatRoute(foundRoutes[0]),
              })
            : t('routeBuilder.findRoute')}
        </ThemedText>
      </View>
      <River route={route} career={career} isCrossed={isCrossed} />
      {!isCrossed && (
        <Grid columnCount={2} gap={spacing.sm}>
          {puzzle.steps.map(step => (
            <StepStone
              key={step.id}
              step={step}
              routeIndex={route.indexOf(step)}
              onPress={() => toggleStep(step)}
            />
          ))}
        </Grid>
      )}
    </GameLayout>
  );
}
