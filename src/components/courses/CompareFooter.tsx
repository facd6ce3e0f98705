import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MIN_COMPARED_COURSES,
  useComparison,
} from '../../hooks/courses/useComparison';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../layout/Row';

/** The footer of a course list while at least one course is picked. */
export function CompareFooter(): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const { courseIds, clearCourses } = useComparison();
  const isReady = courseIds.length >= MIN_COMPARED_COURSES;

  return (
    <Row>
      <Button
        label={
          isReady
            ? t('compare.open', { count: courseIds.length })
            : t('compare.pickAnother')
        }
        isDisabled={!isReady}
        onPress={() => navigation.navigate('CourseCompare')}
        style={styles.button}
      />
      <IconButton icon={X} label={t('compare.clear')} onPress={clearCourses} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
