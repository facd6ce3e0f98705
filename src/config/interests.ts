import type { Interest } from '../api/generated/matchingApi';
import type { ArtName } from '../theme/art.generated';
import { colors } from '../theme/tokens';

export const INTEREST_APPEARANCE: Record<
  Interest,
  { art: ArtName; color: string }
> = {
  realistic: { art: 'hammer_and_wrench', color: colors.orange },
  investigative: { art: 'light_bulb', color: colors.green },
  artistic: { art: 'artist_palette', color: colors.pink },
  social: { art: 'sparkling_heart', color: colors.blue },
  enterprising: { art: 'megaphone', color: colors.lilac },
  conventional: { art: 'card_index_dividers', color: colors.primary },
};
