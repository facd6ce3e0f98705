import type { ArcadeContent } from '../../api/generated/arcadeApi';

export interface GameOutcome {
  score: number;
  /** One sentence on how the play ended. */
  summary: string;
  lessons: string[];
  careerIds: string[];
}

export interface GameProps {
  content: ArcadeContent;
  seed: number;
  /** Turns the game's timers off. */
  isRelaxed: boolean;
  /** 0 before the first play. */
  bestScore: number;
  onFinish: (outcome: GameOutcome) => void;
}
