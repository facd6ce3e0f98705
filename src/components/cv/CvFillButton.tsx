import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CvContent, CvLimits } from '../../api/generated/cvApi';
import { gradesApi } from '../../api/generated/gradesApi';
import { passportApi } from '../../api/generated/passportApi';
import { placementsApi } from '../../api/generated/placementsApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useToast } from '../../hooks/useToast';
import { fillCv } from '../../utils/cv/fillCv';
import { Button } from '../common/Button';

interface CvFillButtonProps {
  cv: CvContent;
  limits: CvLimits;
  onChange: (cv: CvContent) => void;
}

export function CvFillButton({
  cv,
  limits,
  onChange,
}: CvFillButtonProps): ReactElement {
  const { t } = useTranslation('cv');
  const showToast = useToast();
  const gradesQuery = useCachedQuery(gradesApi.endpoints.getGrades, undefined);
  const passportQuery = useCachedQuery(
    passportApi.endpoints.getPassport,
    undefined,
  );
  const placementsQuery = useCachedQuery(
    placementsApi.endpoints.listPlacements,
    undefined,
  );
  const queries = [gradesQuery, passportQuery, placementsQuery];

  function fillSections(): void {
    if (!gradesQuery.data || !passportQuery.data || !placementsQuery.data) {
      queries.forEach(query => query.refetch());
      showToast('error', t('fill.unavailable'));
      return;
    }
    const filledCv = fillCv(
      cv,
      {
        grades: gradesQuery.data.grades,
        stamps: passportQuery.data.items,
        placements: placementsQuery.data.items,
      },
      limits,
    );
    if (filledCv !== cv) {
      onChange(filledCv);
    }
    showToast('success', t(filledCv === cv ? 'fill.nothingNew' : 'fill.done'));
  }

  return (
    <Button
      label={t('fill.action')}
      variant="secondary"
      icon={WandSparkles}
      isCompact
      isLoading={queries.some(query => !query.data && query.isFetching)}
      onPress={fillSections}
    />
  );
}
