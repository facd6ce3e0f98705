import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipApi } from '../../api/generated/membershipApi';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { JoinSchoolSheet } from '../../components/membership/JoinSchoolSheet';
import { PasswordResetNotice } from '../../components/membership/PasswordResetNotice';
import { SchoolJourney } from '../../components/membership/SchoolJourney';
import { FactList } from '../../components/safety/FactList';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useProfile } from '../../hooks/useProfile';

const SHARING_FACTS = [
  { key: 'visible', art: 'bar_chart' },
  { key: 'private', art: 'locked' },
] as const;

export function JoinSchoolScreen(): ReactElement {
  const { t } = useTranslation('membership');
  const profile = useProfile();
  const query = useCachedQuery(
    membershipApi.endpoints.getMembership,
    undefined,
  );
  const [isJoining, setIsJoining] = useState(false);
  const isInClass = Boolean(query.data?.school?.className);
  const joinLabel = t(query.data?.school ? 'join.classCode' : 'join.title');

  return (
    <Screen
      title={t('title')}
      backdrop="sky"
      footer={
        query.data && (
          <Button
            label={isInClass ? t('join.another') : joinLabel}
            variant={isInClass ? 'secondary' : 'primary'}
            onPress={() => setIsJoining(true)}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[200, 64, 64, 64]} />}
      >
        {({ school }) => (
          <>
            <SchoolJourney school={school} />
            {profile.school && profile.username !== null && (
              <RowCard
                art="key"
                title={t('signIn.title')}
                subtitle={t('signIn.details', {
                  code: profile.school.code,
                  username: profile.username,
                })}
              />
            )}
            <PasswordResetNotice />
            <Section title={t('sharing.title')}>
              <FactList
                facts={SHARING_FACTS.map(({ key, art }) => ({
                  art,
                  title: t(`sharing.${key}.title`),
                  text: t(`sharing.${key}.text`),
                }))}
              />
            </Section>

            <JoinSchoolSheet
              currentSchool={school}
              isOpen={isJoining}
              onClose={() => setIsJoining(false)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
