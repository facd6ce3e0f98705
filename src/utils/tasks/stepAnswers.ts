import type { Activity } from '../../api/generated/activitiesApi';
import type { StepAnswer } from '../../api/generated/activityProgressApi';

export type Step = Activity['steps'][number];

/** The props of a step's controls. They are read-only once `isChecked`. */
export interface StepInputProps<StepType extends Step> {
  step: StepType;
  selection: number[];
  isChecked: boolean;
  onSelect: (selection: number[]) => void;
}

export const UNSORTED = -1;

export function createSelection(step: Step): number[] {
  return step.type === 'sort' ? step.items.map(() => UNSORTED) : [];
}

export function toggleIndex(selection: number[], index: number): number[] {
  return selection.includes(index)
    ? selection.filter(selected => selected !== index)
    : [...selection, index];
}

export function isAnswerComplete(
  step: Step,
  { selection, text }: StepAnswer,
): boolean {
  switch (step.type) {
    case 'scene':
      return true;
    case 'write':
      return text.trim() !== '';
    default:
      return (
        selection.length === step.solution.length &&
        !selection.includes(UNSORTED)
      );
  }
}

export function matchesSolution(
  solution: number[],
  selection: number[],
): boolean {
  return solution.every((value, index) => value === selection[index]);
}

/** Returns whether each scored step was answered correctly. */
export function markAnswers(steps: Step[], answers: StepAnswer[]): boolean[] {
  return steps.flatMap((step, index) =>
    'solution' in step
      ? [matchesSolution(step.solution, answers[index].selection)]
      : [],
  );
}
