import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemAt } from '../../../games/collections';
import { countBlocks, type Program } from '../../../games/robot-route/program';
import {
  calculateLevelScore,
  countSolvedLevels,
} from '../../../games/robot-route/rules';
import type { GameProps } from '../gameTypes';
import { LevelEditor } from './LevelEditor';
import { LevelPicker } from './LevelPicker';

const RELATED_CAREER_IDS = [
  'robotics-engineer',
  'software-developer',
  'games-developer',
  'supply-chain-manager',
];

export function RobotRouteGame({
  content: { robotLevels },
  bestScore,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const [levelIndex, setLevelIndex] = useState<number | null>(null);

  if (levelIndex === null) {
    return (
      <LevelPicker
        levels={robotLevels}
        solvedCount={countSolvedLevels(bestScore)}
        onSelect={setLevelIndex}
      />
    );
  }

  const level = getItemAt(robotLevels, levelIndex);
  const levelNumber = levelIndex + 1;

  function finishGame(program: Program): void {
    const blockCount = countBlocks(program);
    onFinish({
      score: calculateLevelScore(level, levelNumber, program),
      summary: t(
        blockCount <= level.targetBlockCount
          ? 'robotRoute.summaryOnTarget'
          : 'robotRoute.summaryOverTarget',
        {
          number: levelNumber,
          blocks: blockCount,
          target: level.targetBlockCount,
        },
      ),
      lessons: [level.tip, t('robotRoute.lesson')],
      careerIds: RELATED_CAREER_IDS,
    });
  }

  return (
    <LevelEditor
      level={level}
      fraction={levelIndex / robotLevels.length}
      onSolved={finishGame}
    />
  );
}
