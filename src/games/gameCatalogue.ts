import type { ArtName } from '../theme/art.generated';

const GAME_DEFINITIONS = [
  {
    id: 'higher-or-lower',
    art: 'balance_scale',
    isTimed: false,
    sectorIds: ['finance', 'transport', 'sport', 'law'],
  },
  {
    id: 'salary-or-bluff',
    art: 'disguised_face',
    isTimed: false,
    sectorIds: ['arts', 'media', 'sport', 'beauty'],
  },
  {
    id: 'sixty-second-ceo',
    art: 'stopwatch',
    isTimed: true,
    sectorIds: ['business', 'retail', 'energy', 'environment'],
  },
  {
    id: 'survival-simulator',
    art: 'house_with_garden',
    isTimed: false,
    sectorIds: ['finance', 'care', 'animals'],
  },
  {
    id: 'who-am-i',
    art: 'woman_detective_medium_dark_skin_tone',
    isTimed: false,
    sectorIds: ['public-service', 'science', 'media', 'healthcare'],
  },
  {
    id: 'sector-sort',
    art: 'parachute',
    isTimed: true,
    sectorIds: ['environment', 'education'],
  },
  {
    id: 'route-builder',
    art: 'world_map',
    isTimed: false,
    sectorIds: ['healthcare', 'education', 'construction', 'care'],
  },
  {
    id: 'tool-match',
    art: 'toolbox',
    isTimed: false,
    sectorIds: ['construction', 'science', 'arts', 'animals', 'engineering'],
  },
  {
    id: 'cv-doctor',
    art: 'stethoscope',
    isTimed: true,
    sectorIds: ['business', 'education'],
  },
  {
    id: 'inbox-rush',
    art: 'incoming_envelope',
    isTimed: true,
    sectorIds: ['hospitality', 'sport', 'public-service'],
  },
  {
    id: 'scam-spotter',
    art: 'magnifying_glass_tilted_left',
    isTimed: false,
    sectorIds: ['technology', 'law', 'finance'],
  },
  {
    id: 'jargon-buster',
    art: 'input_latin_letters',
    isTimed: false,
    sectorIds: ['law', 'media'],
  },
  {
    id: 'robot-route',
    art: 'robot',
    isTimed: false,
    sectorIds: ['technology', 'engineering', 'transport', 'energy'],
  },
  {
    id: 'market-stall',
    art: 'soft_ice_cream',
    isTimed: false,
    sectorIds: ['retail', 'hospitality', 'business', 'beauty'],
  },
] as const;

export type GameId = (typeof GAME_DEFINITIONS)[number]['id'];

export interface GameEntry {
  id: GameId;
  titleKey: `games.${GameId}.title`;
  art: ArtName;
  /** A timed game offers the relaxed mode. */
  isTimed: boolean;
  /** The sectors whose career profiles suggest this game. */
  sectorIds: readonly string[];
}

export const GAME_CATALOGUE: readonly GameEntry[] = GAME_DEFINITIONS.map(
  game => ({
    ...game,
    titleKey: `games.${game.id}.title`,
  }),
);

export function getGamesForSector(sectorId: string): GameEntry[] {
  return GAME_CATALOGUE.filter(game => game.sectorIds.includes(sectorId));
}
