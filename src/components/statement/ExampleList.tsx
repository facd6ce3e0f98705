import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatementExample } from '../../api/generated/statementApi';
import { RowCard } from '../common/RowCard';
import { Notice } from '../feedback/Notice';

export function ExampleList({
  examples,
}: {
  examples: readonly StatementExample[];
}): ReactElement {
  const { t } = useTranslation('statement');
  const navigation = useNavigation();

  return (
    <>
      <Notice message={t('examples.notice')} />
      {examples.map(example => (
        <RowCard
          key={example.id}
          art={example.art}
          title={example.subject}
          subtitle={example.background}
          onPress={() =>
            navigation.navigate('StatementExample', { exampleId: example.id })
          }
        />
      ))}
    </>
  );
}
