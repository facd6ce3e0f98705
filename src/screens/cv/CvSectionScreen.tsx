import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { CvSaveStatus } from '../../components/cv/CvSaveStatus';
import { CvSectionEditor } from '../../components/cv/CvSectionEditor';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import type { ScreenProps } from '../../navigation/types';

export function CvSectionScreen({
  navigation,
  route,
}: ScreenProps<'CvSection'>): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const { kind } = route.params;
  useCelebrationPause();

  return (
    <Screen
      title={t(`sections.${kind}.name`)}
      backdrop="careers"
      footer={
        <Row isWrapping>
          <CvSaveStatus />
          <Button
            label={t('common:actions.done')}
            variant="secondary"
            isCompact
            onPress={navigation.goBack}
            style={styles.doneButton}
          />
        </Row>
      }
    >
      <CvSectionEditor kind={kind} />
    </Screen>
  );
}

const styles = StyleSheet.create({ doneButton: { flexGrow: 1 } });
