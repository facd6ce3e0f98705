import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { gradesApi } from '../../api/generated/gradesApi';
import { Button } from '../../components/common/Button';
import { GradesEditor } from '../../components/grades/GradesEditor';
import { Screen } from '../../components/layout/Screen';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function GradesScreen({
  navigation,
}: ScreenProps<'Grades'>): ReactElement {
  const { t } = useTranslation('grades');
  const sheet = useCachedQuery(gradesApi.endpoints.getGrades, undefined).data;

  return (
    <Screen
      title={t('title')}
      backdrop="university"
      footer={
        typeof sheet?.tariffPoints === 'number' && (
          <Button
            label={t('seeFits')}
            onPress={() =>
              navigation.navigate('StrongestFits', undefined, { pop: true })
            }
          />
        )
      }
    >
      <GradesEditor />
    </Screen>
  );
}
