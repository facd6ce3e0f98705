import { type ComponentType, type ReactElement, useRef, useState } from 'react';
import { type ArcadeContent, arcadeApi } from '../../api/generated/arcadeApi';
import type { GameEntry } from '../../games/gameCatalogue';
import { createSeed } from '../../games/random';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../store/hooks';
import { recordArcadePlayWrite } from '../../store/writes/arcadeWrites';
import { GameIntro } from './GameIntro';
import { GameResult } from './GameResult';
import type { GameOutcome, GameProps } from './gameTypes';
import { PausablePlay } from './PausablePlay';

interface GameFrameProps {
  game: GameEntry;
  Game: ComponentType<GameProps>;
  content: ArcadeContent;
}

type Phase =
  | { name: 'intro' }
  // The content is fixed at the start, so that a refetch cannot change a play in progress.
  | { name: 'play'; seed: number; content: ArcadeContent }
  | { name: 'result'; outcome: GameOutcome; previousBestScore: number };

/** Takes a game from its instructions through a play to the result, and records the score. */
export function GameFrame({
  game,
  Game,
  content,
}: GameFrameProps): ReactElement {
  const [phase, setPhase] = useState<Phase>({ name: 'intro' });
  const { data: progress } = useCachedQuery(
    arcadeApi.endpoints.getArcadeProgress,
    undefined,
  );
  const isRelaxed = useAppSelector(
    state => state.preferences.isRelaxedModeEnabled,
  );
  const recordPlay = useWrite(recordArcadePlayWrite);
  const isPlayRecorded = useRef(false);
  const bestScore = progress?.bestScores[game.id];

  function startPlay(): void {
    isPlayRecorded.current = false;

    setPhase({ name: 'play', seed: createSeed(), content });
  }

  function finishPlay(outcome: GameOutcome): void {
    // A gesture's callback is queued from the UI thread, so it can arrive after the timer has ended the play.
    if (isPlayRecorded.current) {
      return;
    }
    isPlayRecorded.current = true;

    recordPlay({ body: { gameId: game.id, score: outcome.score } });
    setPhase({ name: 'result', outcome, previousBestScore: bestScore ?? 0 });
  }

  switch (phase.name) {
    case 'intro':
      return <GameIntro game={game} bestScore={bestScore} onPlay={startPlay} />;
    case 'play':
      return (
        <PausablePlay key={phase.seed} game={game} onRestart={startPlay}>
          <Game
            content={phase.content}
            seed={phase.seed}
            isRelaxed={isRelaxed}
            bestScore={bestScore ?? 0}
            onFinish={finishPlay}
          />
        </PausablePlay>
      );
    case 'result':
      return (
        <GameResult
          game={game}
          outcome={phase.outcome}
          previousBestScore={phase.previousBestScore}
          progress={progress}
          careers={content.careers}
          onPlayAgain={startPlay}
        />
      );
  }
}
