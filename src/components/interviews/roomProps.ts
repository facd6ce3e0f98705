import type {
  InterviewFormat,
  InterviewPrompt,
} from '../../api/generated/interviewsApi';

/** What the question screen passes to the room of each format. */
export interface RoomProps {
  format: InterviewFormat;
  prompt: InterviewPrompt;
  text: string;
  maxLength: number;
  /** True while the player rates the answer, which pauses the timer. */
  isRating: boolean;
  onChangeText: (text: string) => void;
  onFinish: () => void;
  onSwapPrompt: () => void;
}
