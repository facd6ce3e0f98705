import type { ArtName } from '../theme/art.generated';
import { colors } from '../theme/tokens';

export const SKILL_APPEARANCE = {
  leadership: { art: 'compass', color: colors.violet },
  resilience: { art: 'mountain', color: colors.orange },
  empathy: { art: 'sparkling_heart', color: colors.pink },
  communication: { art: 'speech_balloon', color: colors.blue },
  creativity: { art: 'artist_palette', color: colors.primary },
  teamwork: { art: 'handshake', color: colors.green },
  problem_solving: { art: 'puzzle_piece', color: colors.lilac },
} as const satisfies Record<string, { art: ArtName; color: string }>;

export type SkillId = keyof typeof SKILL_APPEARANCE;

export const SKILL_IDS = Object.keys(SKILL_APPEARANCE) as SkillId[];
