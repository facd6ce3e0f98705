const STEP_PREFIX = /^\d\) ?/;

export function countWords(text: string): number {
  return splitSteps(text).join(' ').match(/\S+/g)?.length ?? 0;
}

export function appendPhrase(text: string, phrase: string): string {
  return `${text.trimEnd()} ${phrase} `.trimStart();
}

export function splitSteps(text: string): string[] {
  return text.split('\n').map(line => line.replace(STEP_PREFIX, ''));
}

/** Numbers each step on a line of its own, which the server recognises as an ordered answer. */
export function joinSteps(steps: string[]): string {
  return steps
    .map((step, index) => `${index + 1}) ${step.replace(/\n/g, ' ')}`)
    .join('\n');
}

export function removeEmptyLines(text: string): string {
  return text
    .split('\n')
    .filter(line => line.replace(STEP_PREFIX, '').trim() !== '')
    .join('\n')
    .trim();
}
