import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pinsApi } from '../../api/generated/pinsApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useFeedback } from '../../hooks/useFeedback';
import { useToast } from '../../hooks/useToast';
import { useWrite } from '../../hooks/useWrite';
import { useServices } from '../../services/ServicesContext';
import { deletePinWrite, savePinWrite } from '../../store/writes/pinsWrites';
import { IconButton } from '../common/IconButton';

interface PinButtonProps {
  kind: 'career' | 'course';
  refId: string;
  title: string;
  subtitle: string;
  art: string;
}

/** Pins a career or course to the mood board, or unpins it. */
export function PinButton(target: PinButtonProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useServices();
  const showToast = useToast();
  const playFeedback = useFeedback();
  const board = useCachedQuery(pinsApi.endpoints.listPins, undefined).data;
  const savePin = useWrite(savePinWrite);
  const deletePin = useWrite(deletePinWrite);
  const { kind, refId } = target;
  const pin = board?.items.find(
    item => item.kind === kind && item.refId === refId,
  );

  function togglePin(): void {
    if (pin) {
      deletePin({ pinId: pin.id });
    } else if (board && board.totalCount >= board.maxCount) {
      showToast('error', t('pins.full'));
    } else {
      const pinId = ids.createUuid();
      savePin({
        pinId,
        body: { kind, refId },
        preview: { ...target, id: pinId, createdAt: new Date().toISOString() },
      });
      playFeedback('tap');
      showToast('success', t('pins.added'));
    }
  }

  return (
    <IconButton
      icon={Pin}
      label={t(pin ? 'pins.remove' : 'pins.add')}
      isActive={pin !== undefined}
      onPress={togglePin}
    />
  );
}
