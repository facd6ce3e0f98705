import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { LifeDesignQuestion } from '../../api/generated/lifeDesignApi';
import type { LetterDraft } from '../../store/writes/lifeDesignWrites';
import { IslandOrnament } from '../world/IslandOrnament';

/** The positions that chosen pictures fill, from the back of the island to the front. */
const PLOTS = [
  { x: 110, y: 28, size: 64 },
  { x: 56, y: 34, size: 50 },
  { x: 164, y: 34, size: 50 },
  { x: 26, y: 48, size: 32 },
  { x: 194, y: 48, size: 32 },
  { x: 70, y: 58, size: 34 },
  { x: 150, y: 58, size: 34 },
  { x: 110, y: 62, size: 36 },
];

interface FutureIslandProps {
  control: Control<LetterDraft>;
  questions: LifeDesignQuestion[];
}

/** An island that gains the picture of the first choice for each question. */
export function FutureIsland({
  control,
  questions,
}: FutureIslandProps): ReactElement | null {
  const choices = useWatch({
    control,
    name: questions.map(({ id }) => `answers.${id}.optionIds` as const),
  });
  const landmarks = questions
    .flatMap(
      ({ options }, index) =>
        options.find(({ id }) => id === choices[index]?.[0]) ?? [],
    )
    .slice(0, PLOTS.length)
    .map(({ art }, index) => ({ art, ...PLOTS[index] }));

  return landmarks.length > 0 ? (
    <IslandOrnament districtId="skills" landmarks={landmarks} />
  ) : null;
}
