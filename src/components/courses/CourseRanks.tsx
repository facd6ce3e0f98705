import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseRank } from '../../api/generated/coursesApi';
import { RowCard } from '../common/RowCard';
import { Notice } from '../feedback/Notice';
import { Section } from '../layout/Section';
import { RankBadge } from './RankBadge';

export function CourseRanks({
  ranks,
}: {
  ranks: readonly CourseRank[];
}): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();

  return (
    <Section title={t('detail.leagueTables')}>
      {ranks.every(rank => rank.subjectName === null) && (
        <Notice message={t('detail.unranked')} />
      )}
      {ranks.map(
        ({ subjectCode, subjectName, rank, rankedCount, publisher, year }) => (
          <RowCard
            key={subjectCode}
            leading={<RankBadge rank={rank} />}
            title={subjectName ?? t('detail.overall')}
            subtitle={`${t('detail.rankOf', { rank, count: rankedCount })} · ${publisher ? t('detail.importedTable', { publisher, year }) : t('detail.ownTable')}`}
            onPress={() => navigation.navigate('LeagueTables', { subjectCode })}
          />
        ),
      )}
    </Section>
  );
}
