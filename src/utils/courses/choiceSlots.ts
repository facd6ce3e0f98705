import type {
  CourseApplication,
  CourseChoice,
} from '../../api/generated/choicesApi';

export interface ChoiceSlot {
  slot: number;
  choice: CourseChoice | undefined;
}

export function listSlots({
  maxChoices,
  choices,
}: CourseApplication): ChoiceSlot[] {
  return Array.from({ length: maxChoices }, (_, index) => ({
    slot: index + 1,
    choice: choices.find(choice => choice.slot === index + 1),
  }));
}

export function findFreeSlot(
  application: CourseApplication,
): number | undefined {
  return listSlots(application).find(({ choice }) => !choice)?.slot;
}
