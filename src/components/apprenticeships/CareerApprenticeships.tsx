import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { apprenticeshipsApi } from '../../api/generated/apprenticeshipsApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { Section } from '../layout/Section';
import { ApprenticeshipRow } from './ApprenticeshipRow';

/** The Career Profile's section of apprenticeships. Draws nothing until there is at least one. */
export function CareerApprenticeships({
  careerId,
}: {
  careerId: string;
}): ReactElement | null {
  const { t } = useTranslation('apprenticeships');
  const { data } = useCachedQuery(
    apprenticeshipsApi.endpoints.listApprenticeships,
    { careerId },
  );
  if (!data?.items.length) {
    return null;
  }
  return (
    <Section title={t('forCareer')} note={t('forCareerNote')}>
      {data.items.map(item => (
        <ApprenticeshipRow key={item.reference} apprenticeship={item} />
      ))}
    </Section>
  );
}
