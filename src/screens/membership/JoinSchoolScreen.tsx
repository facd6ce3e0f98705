import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipApi } from '../../api/generated/membershipApi';
import { Button } from '../../components/common/Button';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { RowCard } from '../../components/common/RowCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { JoinSchoolSheet } from '../../components/membership/JoinSchoolSheet';
import { MemberSchoolCard } from '../../components/membership/MemberSchoolCard';
import { PasswordResetNotice } from '../../components/membership/PasswordResetNotice';
import { FactList } from '../../components/safety/FactList';
import { IslandOrnament } from '../../components/world/IslandOrnament';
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
  const isMember = Boolean(query.data?.school);

  return (
    <Screen
      title={t('title')}
      backdrop="sky"
      footer={
        query.data && (
          <Button
            label={t(isMember ? 'join.another' : 'join.title')}
            variant={isMember ? 'secondary' : 'primary'}
            onPress={() => setIsJoining(true)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ school }) => (
          <>
            {school ? (
              <MemberSchoolCard school={school} />
            ) : (
              <GlimPrompt text={t('invitation')} />
            )}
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
            {!school && <IslandOrnament districtId="university" />}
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
