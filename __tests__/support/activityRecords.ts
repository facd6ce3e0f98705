import type {
  Activity,
  ActivitySummary,
  Employer,
} from '../../src/api/generated/activitiesApi';
import type { ActivityState } from '../../src/api/generated/activityProgressApi';

export const EMPLOYER: Employer = {
  id: 'bbc',
  name: 'BBC',
  monogram: 'B',
  art: 'star',
  sectorId: 'media',
  sectorName: 'Media',
  sectorArt: 'star',
  website: 'https://example.com',
  description: 'A broadcaster.',
  opportunities: ['apprenticeship'],
};

export function createActivity(steps: Activity['steps']): Activity {
  return {
    id: 'programme:bbc',
    kind: 'programme',
    sourceId: 'bbc',
    title: 'On air at six',
    context: 'BBC',
    art: 'star',
    stepCount: steps.length,
    host: { name: 'Carys', role: 'Editor', art: 'star' },
    skills: ['communication'],
    steps,
    ending: 'Your story leads.',
  };
}

export function createTasterDays(count: number): ActivitySummary[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `taster:law:${index + 1}`,
    kind: 'taster',
    sourceId: 'law',
    title: `Topic ${index + 1}`,
    context: 'Law taster',
    art: 'star',
    stepCount: 5,
  }));
}

export function createActivityState(
  activityId: string,
  changes: Partial<ActivityState> = {},
): ActivityState {
  return {
    activityId,
    answers: [],
    bestScore: null,
    completedAt: null,
    nextOpensAt: null,
    ...changes,
  };
}
