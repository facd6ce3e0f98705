import { arcadeApi } from '../../api/generated/arcadeApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const recordArcadePlayWrite = defineWrite(
  arcadeApi.endpoints.recordArcadePlay,
  {
    getPatches: ({ body: { gameId, score } }, result) => [
      patchQuery(arcadeApi.endpoints.getArcadeProgress, undefined, progress => {
        if (result) {
          Object.assign(progress, result.progress);
        } else {
          progress.bestScores[gameId] = Math.max(
            score,
            progress.bestScores[gameId] ?? 0,
          );
        }
      }),
    ],
  },
);

export const arcadeWrites: WriteDefinition[] = [recordArcadePlayWrite];
