import type { DraftStorage } from '../../hooks/useDraftStorage';
import type {
  InterviewFormat,
  InterviewPrompt,
} from '../../api/generated/interviewsApi';

/** What the question screen passes to the room of each format. */
export interface RoomProps {
  format: InterviewFormat;
  prompt: InterviewPrompt;
  draft: DraftStorage<string>;
  maxLength: number;
  /** True while the player rates the answer, which pauses the timer. */
  isRating: boolean;
  /** Appends `phrase` to the answer, if it fits. */
  onAddPhrase: (phrase: string) => void;
  onFinish: () => void;
  onSwapPrompt: () => void;
}
