import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CareerProfile } from '../../api/generated/careersApi';
import type { ArtName } from '../../theme/art.generated';
import { colors } from '../../theme/tokens';
import { CareerApprenticeships } from '../apprenticeships/CareerApprenticeships';
import { RowCard } from '../common/RowCard';
import { Tag } from '../common/Tag';
import { CareerCourses } from '../courses/CareerCourses';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { SkillTags } from '../tasks/SkillTags';
import { CareerHero } from './CareerHero';
import { CareerRow } from './CareerRow';
import { DayTimeline } from './DayTimeline';
import { HoursCard } from './HoursCard';
import { PayCard } from './PayCard';

const ROUTE_ART: Record<CareerProfile['routes'][number]['kind'], ArtName> = {
  university: 'graduation_cap',
  apprenticeship: 'hammer_and_wrench',
  college: 'school',
  work: 'ladder',
  training: 'sports_medal',
};

export function CareerDetails({
  career,
}: {
  career: CareerProfile;
}): ReactElement {
  const { t } = useTranslation('careers');
  return (
    <>
      <CareerHero career={career} />
      <PayCard pay={career.pay} ukMedianPay={career.ukMedianPay} />
      <Section title={t('profile.day')}>
        <DayTimeline day={career.day} />
        <HoursCard hours={career.hours} />
      </Section>
      <Section title={t('profile.skills')}>
        <SkillTags skills={career.skills} />
      </Section>
      <Section title={t('profile.subjects')}>
        <Row isWrapping>
          {career.schoolSubjects.map(subject => (
            <Tag key={subject} label={subject} color={colors.blue} />
          ))}
        </Row>
      </Section>
      <Section title={t('profile.routes')}>
        {career.routes.map(({ kind, detail }) => (
          <RowCard
            key={detail}
            art={ROUTE_ART[kind]}
            accentColor={colors.lilac}
            title={t(`routes.${kind}`)}
            subtitle={detail}
          />
        ))}
      </Section>
      <CareerApprenticeships careerId={career.id} />
      <CareerCourses careerId={career.id} careerTitle={career.title} />
      <Section title={t('profile.similar')}>
        {career.similarCareers.map(similar => (
          <CareerRow key={similar.id} career={similar} />
        ))}
      </Section>
    </>
  );
}
