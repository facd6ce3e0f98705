import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActivityCareer } from '../../api/generated/activitiesApi';
import { Chip } from '../common/Chip';
import { ScrollRow } from '../layout/ScrollRow';
import { Section } from '../layout/Section';

export function RelatedCareers({
  careers,
}: {
  careers: ActivityCareer[];
}): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  return (
    <Section title={t('relatedCareers')}>
      <ScrollRow>
        {careers.map(({ id, title, art }) => (
          <Chip
            key={id}
            label={title}
            art={art}
            onPress={() =>
              navigation.navigate('CareerProfile', { careerId: id })
            }
          />
        ))}
      </ScrollRow>
    </Section>
  );
}
