import type { CourseApplication } from '../../src/api/generated/choicesApi';
import type { CourseDetail } from '../../src/api/generated/coursesApi';
import type { StatementStudio } from '../../src/api/generated/statementApi';

export function createCourse(
  overrides: Partial<CourseDetail> = {},
): CourseDetail {
  return {
    id: 'course-1',
    title: 'Geology',
    award: 'BSc',
    providerUkprn: '10000001',
    providerName: 'Test University',
    towns: ['Leeds'],
    regionCodes: ['yorkshire'],
    art: 'books',
    studyMode: 'full_time',
    yearCount: 3,
    placementYear: 'none',
    foundationYear: 'none',
    yearAbroad: 'none',
    isDistanceOnly: false,
    tariff: 112,
    isTariffEstimated: true,
    fit: 'good_fit',
    rank: null,
    medianEarnings: null,
    isWithdrawn: false,
    studentPoints: 120,
    subjectNames: [],
    url: null,
    providerWebsite: 'https://example.ac.uk',
    isSelective: false,
    requirement: null,
    entrants: null,
    continuation: null,
    employment: null,
    skilledWork: null,
    earnings: null,
    ranks: [],
    relatedCareers: [],
    isExplored: true,
    ...overrides,
  };
}

export function createApplication(choiceCount: number): CourseApplication {
  return {
    maxChoices: 5,
    likelyEntryYear: null,
    cycles: [],
    choices: Array.from({ length: choiceCount }, (_, index) => ({
      slot: index + 1,
      status: 'considering',
      reply: null,
      hasEarlyDeadline: false,
      course: createCourse({ id: `chosen-${index}` }),
    })),
  };
}

export function createStudio(): StatementStudio {
  return {
    questions: (['motivation', 'studies', 'experience'] as const).map(id => ({
      id,
      shortTitle: id,
      title: `About ${id}`,
      art: 'books',
      purpose: '',
      prompts: [],
      steps: [],
      pitfalls: [],
    })),
    rubric: [
      {
        id: 'opening',
        questionId: 'motivation',
        skill: 'creativity',
        title: 'I open well',
        hint: 'A hint',
      },
    ],
    examples: [],
    limits: {
      maxCharacters: 4000,
      minAnswerCharacters: 350,
      minRubricCharacters: 100,
    },
    tickedItemIds: [],
    challenge: { itemIds: [], doneItemIds: [], endsAt: '2027-01-18T00:00:00Z' },
  };
}
