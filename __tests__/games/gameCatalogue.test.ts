import {
  GAME_CATALOGUE,
  getGamesForSector,
} from '../../src/games/gameCatalogue';
import { content, gameLimits } from './support/arcadeContent';

describe('game catalogue', () => {
  it('lists the games that the server accepts scores for', () => {
    expect(GAME_CATALOGUE.map(({ id }) => id)).toEqual(
      gameLimits.map(({ id }) => id),
    );
  });

  it('suggests a game for every sector', () => {
    expect(
      content.sectors.filter(({ id }) => getGamesForSector(id).length === 0),
    ).toEqual([]);
  });

  it('names only sectors that exist', () => {
    const sectorIds = content.sectors.map(({ id }) => id);
    expect(sectorIds).toEqual(
      expect.arrayContaining(GAME_CATALOGUE.flatMap(game => game.sectorIds)),
    );
  });
});
