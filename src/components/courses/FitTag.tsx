import Mountain from 'lucide-react-native/icons/mountain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fit } from '../../api/generated/coursesApi';
import { colors } from '../../theme/tokens';
import { Tag } from '../common/Tag';

export const FIT_APPEARANCES = {
  safe: { icon: ShieldCheck, color: colors.success },
  good_fit: { icon: Target, color: colors.blue },
  reach: { icon: Mountain, color: colors.warning },
  add_grades: { icon: undefined, color: colors.textMuted },
  no_tariff_data: { icon: undefined, color: colors.textMuted },
};

export function FitTag({ fit }: { fit: Fit }): ReactElement {
  const { t } = useTranslation('courses');
  return <Tag label={t(`fit.${fit}`)} {...FIT_APPEARANCES[fit]} />;
}
