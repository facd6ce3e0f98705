import type { ArtName } from '../../theme/art.generated';
import { createRandom, deriveSeed, shuffleItems } from '../random';
import type {
  Brand,
  BrandStyle,
  Business,
  GroupId,
  MarkId,
  PaletteId,
  PromiseId,
} from './types';

export const MAX_BRAND_TEST_COUNT = 3;
export const MAX_TAGLINE_LENGTH = 60;
const MEMORABLE_TAGLINE_WORD_COUNT = 6;
const AUDIENCE_WEIGHT = 0.6;
const OTHER_GROUPS_WEIGHT = 0.2;
const CONSISTENCY_POINTS = 10;
const MEMORABILITY_POINTS = 10;

interface CustomerGroup {
  art: ArtName;
  /** How fast demand falls as the price rises above the typical price. */
  priceSensitivity: number;
  /** The price that the group thinks fair, as a multiple of the typical price. */
  fairPriceFactor: number;
  /** The seed decides which of the two styles and promises is the favourite. */
  styles: [BrandStyle, BrandStyle];
  promises: [PromiseId, PromiseId];
  dislikedStyle: BrandStyle;
}

export const GROUPS: Record<GroupId, CustomerGroup> = {
  students: {
    art: 'artist_light_skin_tone',
    priceSensitivity: 2.2,
    fairPriceFactor: 0.96,
    styles: ['playful', 'natural'],
    promises: ['value', 'planet'],
    dislikedStyle: 'premium',
  },
  families: {
    art: 'man_feeding_baby_medium_light_skin_tone',
    priceSensitivity: 1.9,
    fairPriceFactor: 1,
    styles: ['friendly', 'playful'],
    promises: ['reliability', 'value'],
    dislikedStyle: 'premium',
  },
  professionals: {
    art: 'woman_office_worker_medium_skin_tone',
    priceSensitivity: 1.4,
    fairPriceFactor: 1.13,
    styles: ['premium', 'friendly'],
    promises: ['quality', 'reliability'],
    dislikedStyle: 'playful',
  },
  'eco-shoppers': {
    art: 'man_farmer_dark_skin_tone',
    priceSensitivity: 1.65,
    fairPriceFactor: 1.04,
    styles: ['natural', 'friendly'],
    promises: ['planet', 'quality'],
    dislikedStyle: 'playful',
  },
};

export const MARKS: Record<MarkId, { art: ArtName; style: BrandStyle }> = {
  rocket: { art: 'rocket', style: 'playful' },
  heart: { art: 'sparkling_heart', style: 'friendly' },
  crown: { art: 'crown', style: 'premium' },
  seedling: { art: 'seedling', style: 'natural' },
  unicorn: { art: 'unicorn', style: 'playful' },
  sun: { art: 'sun_with_face', style: 'friendly' },
  gem: { art: 'gem_stone', style: 'premium' },
  bee: { art: 'honeybee', style: 'natural' },
};

export const PALETTE_STYLES: Record<PaletteId, BrandStyle> = {
  neon: 'playful',
  sunrise: 'friendly',
  midnight: 'premium',
  forest: 'natural',
  candy: 'playful',
  sky: 'friendly',
  royal: 'premium',
  earth: 'natural',
};

export const GROUP_IDS = Object.keys(GROUPS) as GroupId[];
export const MARK_IDS = Object.keys(MARKS) as MarkId[];
export const PALETTE_IDS = Object.keys(PALETTE_STYLES) as PaletteId[];
export const PROMISE_IDS: PromiseId[] = [
  'value',
  'reliability',
  'quality',
  'planet',
];

export type Opinion = 'love' | 'like' | 'neutral' | 'dislike';

const OPINION_SCORES: Record<Opinion, number> = {
  love: 100,
  like: 65,
  neutral: 30,
  dislike: 0,
};

export interface GroupReaction {
  groupId: GroupId;
  score: number;
  opinions: Record<'mark' | 'palette' | 'promise', Opinion>;
}

export interface BrandTestResult {
  score: number;
  reactions: GroupReaction[];
  isConsistent: boolean;
  isMemorable: boolean;
}

function getOpinion<Choice>(
  choice: Choice,
  ranking: Choice[],
  dislikedChoice?: Choice,
): Opinion {
  if (choice === ranking[0]) {
    return 'love';
  }
  if (choice === ranking[1]) {
    return 'like';
  }
  return choice === dislikedChoice ? 'dislike' : 'neutral';
}

function getGroupReaction(
  seed: number,
  groupId: GroupId,
  brand: Brand,
): GroupReaction {
  const group = GROUPS[groupId];
  const random = createRandom(deriveSeed(seed, 'taste', groupId));
  const styles = shuffleItems(random, group.styles);
  const promises = shuffleItems(random, group.promises);
  const opinions = {
    mark: getOpinion(MARKS[brand.markId].style, styles, group.dislikedStyle),
    palette: getOpinion(
      PALETTE_STYLES[brand.paletteId],
      styles,
      group.dislikedStyle,
    ),
    promise: getOpinion(brand.promiseId, promises),
  };
  const total =
    OPINION_SCORES[opinions.mark] +
    OPINION_SCORES[opinions.palette] +
    OPINION_SCORES[opinions.promise];
  return { groupId, opinions, score: Math.round(total / 3) };
}

export function evaluateBrand(seed: number, brand: Brand): BrandTestResult {
  const reactions = GROUP_IDS.map(groupId =>
    getGroupReaction(seed, groupId, brand),
  );
  const otherGroupWeight = OTHER_GROUPS_WEIGHT / (reactions.length - 1);
  const reactionPoints = reactions.reduce(
    (total, { groupId, score }) =>
      total +
      score *
        (groupId === brand.audienceId ? AUDIENCE_WEIGHT : otherGroupWeight),
    0,
  );
  const isConsistent =
    MARKS[brand.markId].style === PALETTE_STYLES[brand.paletteId];
  const taglineWordCount = brand.tagline.match(/\S+/g)?.length ?? 0;
  const isMemorable =
    taglineWordCount >= 2 && taglineWordCount <= MEMORABLE_TAGLINE_WORD_COUNT;
  const score =
    reactionPoints +
    (isConsistent ? CONSISTENCY_POINTS : 0) +
    (isMemorable ? MEMORABILITY_POINTS : 0);
  return { score: Math.round(score), reactions, isConsistent, isMemorable };
}

export function recordBrandTest(business: Business, brand: Brand): Business {
  if (business.brandTestCount >= MAX_BRAND_TEST_COUNT) {
    throw new RangeError(`brandTestCount is already ${MAX_BRAND_TEST_COUNT}`);
  }
  return {
    ...business,
    brand,
    brandScore: evaluateBrand(business.seed, brand).score,
    brandTestCount: business.brandTestCount + 1,
  };
}

export function launchBrand(business: Business): Business {
  return { ...business, isBrandLaunched: true };
}

export function getAudienceId(business: Business): GroupId {
  if (!business.brand) {
    throw new TypeError(`business ${business.id} has no brand`);
  }
  return business.brand.audienceId;
}
