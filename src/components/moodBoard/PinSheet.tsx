import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PinSummary } from '../../api/generated/pinsApi';
import { useWrite } from '../../hooks/useWrite';
import { createTargetAction } from '../../navigation/navigationTarget';
import { deletePinWrite } from '../../store/writes/pinsWrites';
import { Button } from '../common/Button';
import { RowCard } from '../common/RowCard';
import { Sheet } from '../layout/Sheet';

interface PinSheetProps {
  pin: PinSummary;
  onClose: () => void;
}

/** The actions of a pinned career or course. */
export function PinSheet({ pin, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation('dorm');
  const navigation = useNavigation();
  const deletePin = useWrite(deletePinWrite);
  const kind = pin.kind === 'course' ? 'course' : 'career';

  function openDetails(): void {
    onClose();
    navigation.dispatch(
      createTargetAction({
        screen: kind === 'course' ? 'CourseDetail' : 'CareerProfile',
        id: pin.refId,
      }),
    );
  }

  function removePin(): void {
    deletePin({ pinId: pin.id });
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t(`moodBoard.kinds.${kind}.title`)}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(`moodBoard.kinds.${kind}.open`)}
            onPress={openDetails}
          />
          <Button
            variant="secondary"
            label={t('moodBoard.remove')}
            onPress={removePin}
          />
        </>
      }
    >
      <RowCard art={pin.art} title={pin.title} subtitle={pin.subtitle} />
    </Sheet>
  );
}
