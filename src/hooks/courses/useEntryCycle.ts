import type {
  ApplicationCycle,
  CourseApplication,
} from '../../api/generated/choicesApi';
import { useDraft } from '../useDraft';

/** The deadlines of the entry year that the student chose, or else of their likely one. */
export function useEntryCycle({
  cycles,
  likelyEntryYear,
}: CourseApplication): [
  cycle: ApplicationCycle | undefined,
  setEntryYear: (year: string) => void,
] {
  const [entryYear, setEntryYear] = useDraft(
    'applicationEntryYear',
    String(likelyEntryYear),
  );
  return [
    cycles.find(cycle => String(cycle.entryYear) === entryYear) ??
      cycles.at(-1),
    setEntryYear,
  ];
}
