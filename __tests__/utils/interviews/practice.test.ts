import {
  countWords,
  joinSteps,
  removeEmptyLines,
  splitSteps,
} from '../../../src/utils/interviews/answerText';
import {
  getFollowingPrompt,
  recommendPrompt,
} from '../../../src/utils/interviews/promptProgress';
import { createPrompt } from '../../support/interviewRecords';

const PROMPTS = ['one', 'two', 'three'].map(createPrompt);

describe('numbered steps', () => {
  it('survive being joined and split', () => {
    expect(splitSteps(joinSteps(['Check it ', '', '2) again']))).toEqual([
      'Check it ',
      '',
      '2) again',
    ]);
  });

  it('do not count their numbers as words', () => {
    expect(countWords(joinSteps(['', '', '']))).toBe(0);
  });

  it('are sent without the empty ones', () => {
    expect(removeEmptyLines(joinSteps(['Check it', ' ', '']))).toBe(
      '1) Check it',
    );
  });
});

describe('prompt order', () => {
  it('recommends a prompt that has not been tried', () => {
    expect(recommendPrompt(PROMPTS, new Map([['one', 0]])).id).toBe('two');
  });

  it('recommends the lowest score once all have been tried', () => {
    expect(
      recommendPrompt(
        PROMPTS,
        new Map(Object.entries({ one: 80, two: 90, three: 40 })),
      ).id,
    ).toBe('three');
  });

  it('skips a prompt whose answer is waiting to sync', () => {
    expect(recommendPrompt(PROMPTS, new Map(), ['one']).id).toBe('two');
  });

  it('follows the last prompt with the first', () => {
    expect(getFollowingPrompt(PROMPTS, 'three').id).toBe('one');
  });
});
