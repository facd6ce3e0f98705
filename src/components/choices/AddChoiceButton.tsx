import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { choicesApi } from '../../api/generated/choicesApi';
import type { CourseSummary } from '../../api/generated/coursesApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useWrite } from '../../hooks/useWrite';
import { addChoiceWrite } from '../../store/writes/coursesWrites';
import { sizes } from '../../theme/tokens';
import { findFreeSlot } from '../../utils/courses/choiceSlots';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../feedback/ConfirmDialog';

export function AddChoiceButton({
  course,
}: {
  course: CourseSummary;
}): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const application = useCachedQuery(
    choicesApi.endpoints.getApplication,
    undefined,
  ).data;
  const addChoice = useWrite(addChoiceWrite);
  const [isFullDialogOpen, setIsFullDialogOpen] = useState(false);
  const choice = application?.choices.find(
    item => item.course.id === course.id,
  );

  function openHub(): void {
    setIsFullDialogOpen(false);
    navigation.navigate('ApplicationHub', undefined, { pop: true });
  }

  function addCourse(): void {
    if (application && findFreeSlot(application) === undefined) {
      setIsFullDialogOpen(true);
    } else {
      addChoice({ body: { courseId: course.id }, course });
    }
  }

  if (choice) {
    return (
      <Button
        label={t('choices.chosen', { slot: choice.slot })}
        icon={Check}
        variant="success"
        onPress={openHub}
      />
    );
  }
  return (
    <>
      <Button
        label={t(course.isWithdrawn ? 'course.withdrawn' : 'choices.add')}
        isDisabled={course.isWithdrawn}
        onPress={addCourse}
      />
      <ConfirmDialog
        isOpen={isFullDialogOpen}
        picture={<Art name="postbox" size={sizes.artLarge} />}
        title={t('choices.fullTitle')}
        message={t('choices.fullMessage')}
        confirmLabel={t('choices.seeChoices')}
        onConfirm={openHub}
        onCancel={() => setIsFullDialogOpen(false)}
      />
    </>
  );
}
