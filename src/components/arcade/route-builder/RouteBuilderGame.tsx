import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteStep } from '../../../api/generated/arcadeApi';
import { getItemAt, getItemById } from '../../../games/collections';
import {
  createRoutePuzzles,
  type RoutePuzzle,
  ROUTES_PER_PUZZLE,
} from '../../../games/route-builder/rules';
import { formatRoute } from '../../../utils/arcade/formatRoute';
import { sumNumbers } from '../../../utils/arithmetic';
import type { GameProps } from '../gameTypes';
import { RouteRound } from './RouteRound';

interface Crossing {
  puzzle: RoutePuzzle;
  route: RouteStep[];
  points: number;
}

export function RouteBuilderGame({
  content,
  seed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const [puzzles] = useState(() =>
    createRoutePuzzles(content.routeBuilder, seed),
  );
  const [crossings, setCrossings] = useState<Crossing[]>([]);
  const crossingCount = puzzles.length * ROUTES_PER_PUZZLE;
  const puzzle = getItemAt(
    puzzles,
    Math.floor(crossings.length / ROUTES_PER_PUZZLE),
  );
  const career = getItemById(content.careers, puzzle.careerId);
  const score = sumNumbers(crossings.map(({ points }) => points));

  function completeCrossing(route: RouteStep[], points: number): void {
    const completed = [...crossings, { puzzle, route, points }];
    if (completed.length < crossingCount) {
      setCrossings(completed);
      return;
    }
    const { source, year } = content.routeBuilder;
    onFinish({
      score: score + points,
      summary: t('routeBuilder.summary', {
        found: completed.filter(crossing => crossing.points > 0).length,
        total: crossingCount,
      }),
      lessons: [
        t('routeBuilder.lesson'),
        `${career.title}: ${formatRoute(route)}.`,
        t('routeBuilder.source', { source, year }),
      ],
      careerIds: puzzles.map(({ careerId }) => careerId),
    });
  }

  return (
    <RouteRound
      key={crossings.length}
      puzzle={puzzle}
      career={career}
      foundRoutes={crossings
        .filter(crossing => crossing.puzzle === puzzle)
        .map(({ route }) => route)}
      fraction={crossings.length / crossingCount}
      score={score}
      onComplete={completeCrossing}
    />
  );
}
