import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseDetail } from '../../api/generated/coursesApi';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { CourseOpenDays } from '../openDays/CourseOpenDays';
import { CourseHero } from './CourseHero';
import { CourseRanks } from './CourseRanks';
import { DataCredit } from './DataCredit';
import { EntrantsChart } from './EntrantsChart';
import { EntryCard } from './EntryCard';
import { OutcomeTiles } from './OutcomeTiles';

/** The body of the course screen. */
export function CourseSections({
  course,
}: {
  course: CourseDetail;
}): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const openLink = useOpenLink(t('detail.linkFailed'));
  const url = course.url ?? course.providerWebsite;

  return (
    <>
      <CourseHero course={course} />
      {course.isWithdrawn && (
        <Notice
          tone="warning"
          title={t('course.withdrawn')}
          message={t('detail.withdrawn')}
        />
      )}
      <Section title={t('detail.gettingIn')}>
        <EntryCard course={course} />
        {course.isTariffEstimated &&
          course.tariff !== null &&
          course.regionCodes.includes('scotland') && (
            <Notice message={t('detail.scottishEstimate')} />
          )}
        {course.isSelective && <Notice message={t('selective')} />}
        {url !== null && (
          <Button
            label={t(course.url ? 'detail.website' : 'detail.providerWebsite')}
            icon={ExternalLink}
            variant="secondary"
            isCompact
            onPress={() => openLink(url)}
          />
        )}
      </Section>
      {course.entrants && (
        <Section title={t('detail.entrants')}>
          <EntrantsChart
            entrants={course.entrants}
            studentPoints={course.studentPoints}
          />
        </Section>
      )}
      <Section title={t('detail.outcomes')}>
        <OutcomeTiles course={course} />
      </Section>
      <CourseRanks ranks={course.ranks} />
      {!course.isWithdrawn && <CourseOpenDays course={course} />}
      {course.relatedCareers.length > 0 && (
        <Section title={t('detail.careers')}>
          <Row isWrapping>
            {course.relatedCareers.map(career => (
              <Chip
                key={career.id}
                label={career.title}
                art={career.art}
                onPress={() =>
                  navigation.navigate('CareerProfile', { careerId: career.id })
                }
              />
            ))}
          </Row>
        </Section>
      )}
      <DataCredit />
    </>
  );
}
