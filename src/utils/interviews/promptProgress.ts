import type {
  InterviewFormatId,
  InterviewHistory,
  InterviewPrompt,
} from '../../api/generated/interviewsApi';

/** Returns the best score of each practised prompt of `formatId`, by prompt id. */
export function getBestScores(
  history: InterviewHistory | undefined,
  formatId: InterviewFormatId,
): Map<string, number> {
  const practisedPrompts =
    history?.practisedPrompts.filter(prompt => prompt.formatId === formatId) ??
    [];
  return new Map(
    practisedPrompts.map(prompt => [prompt.promptId, prompt.bestScore]),
  );
}

/** Returns the first prompt without a score, or else the one with the lowest. Answers that await feedback come last. */
export function recommendPrompt(
  prompts: InterviewPrompt[],
  bestScores: Map<string, number>,
  queuedPromptIds: string[] = [],
): InterviewPrompt {
  const getScore = (prompt: InterviewPrompt) =>
    queuedPromptIds.includes(prompt.id)
      ? Infinity
      : (bestScores.get(prompt.id) ?? -1);
  return prompts.reduce((weakest, prompt) =>
    getScore(prompt) < getScore(weakest) ? prompt : weakest,
  );
}

export function getFollowingPrompt(
  prompts: InterviewPrompt[],
  promptId: string,
): InterviewPrompt {
  return prompts[
    (prompts.findIndex(prompt => prompt.id === promptId) + 1) % prompts.length
  ];
}
