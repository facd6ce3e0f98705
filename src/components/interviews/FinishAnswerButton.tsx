import type { ReactElement } from 'react';
import {
  type DraftStorage,
  useDraftSelector,
} from '../../hooks/useDraftStorage';
import { countWords } from '../../utils/interviews/answerText';
import { Button } from '../common/Button';

interface FinishAnswerButtonProps {
  label: string;
  draft: DraftStorage<string>;
  onPress: () => void;
}

/** Disabled until `draft` has a word. */
export function FinishAnswerButton({
  label,
  draft,
  onPress,
}: FinishAnswerButtonProps): ReactElement {
  const isEmpty = useDraftSelector(draft, text => countWords(text) === 0);
  return <Button label={label} isDisabled={isEmpty} onPress={onPress} />;
}
