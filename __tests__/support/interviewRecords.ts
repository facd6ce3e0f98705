import type {
  InterviewAttemptDetail,
  InterviewFormat,
  InterviewFormatId,
  InterviewPrompt,
} from '../../src/api/generated/interviewsApi';
import { createTestDevice } from './createTestDevice';

export function createPrompt(id: string): InterviewPrompt {
  return {
    id,
    text: `Question ${id}`,
    hint: 'A hint',
    skill: 'teamwork',
    modelAnswer: 'A model answer',
    topicTerms: [],
    remarks: [],
    sectorId: null,
    keyPoints: [],
  };
}

function createFormat(id: InterviewFormatId): InterviewFormat {
  return {
    id,
    name: id,
    summary: 'A summary',
    tip: 'A tip',
    art: 'microphone',
    interviewer: { name: 'Ms Okafor', role: 'Hiring manager', art: 'robot' },
    preparationSeconds: 5,
    answerSeconds: 10,
    candidates: [],
    sectors: [],
    prompts: [createPrompt('one'), createPrompt('two')],
  };
}

export function createAttempt(
  overrides: Partial<InterviewAttemptDetail> = {},
): InterviewAttemptDetail {
  return {
    id: 'attempt',
    formatId: 'competency',
    promptId: 'one',
    text: 'We made a cake.',
    selfRating: 3,
    feedback: {
      verdict: 'weak',
      score: 20,
      summary: 'A summary.',
      findings: [
        {
          label: 'Action',
          rating: 'partial',
          quote: 'We made a cake.',
          advice: 'Say I.',
        },
      ],
    },
    isSupportOffered: false,
    answeredAt: '2027-01-13T10:00:00Z',
    ...overrides,
  };
}

export function createInterviewDevice(attempts: InterviewAttemptDetail[] = []) {
  const device = createTestDevice();
  const formats = (
    ['competency', 'strengths', 'video', 'technical'] as const
  ).map(createFormat);
  device.api.addRoute('GET /interview-formats', {
    body: { items: formats, totalCount: formats.length, maxAnswerLength: 2000 },
  });
  device.api.addRoute('GET /interview-attempts', {
    body: {
      items: attempts,
      totalCount: attempts.length,
      practisedPrompts: [],
    },
  });
  return device;
}
