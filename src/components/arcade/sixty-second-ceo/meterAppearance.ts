import type { MeterName } from '../../../games/sixty-second-ceo/rules';
import type { ArtName } from '../../../theme/art.generated';
import { colors } from '../../../theme/tokens';

export const METER_APPEARANCE: Record<
  MeterName,
  { art: ArtName; color: string }
> = {
  cash: { art: 'money_bag', color: colors.primary },
  staff: { art: 'smiling_face_with_smiling_eyes', color: colors.green },
  customers: { art: 'shopping_bags', color: colors.blue },
  reputation: { art: 'sparkling_heart', color: colors.pink },
};
