import { useTranslation } from 'react-i18next';
import type { RoomId } from '../../api/generated/chatApi';
import { getHouse } from '../../config/houses';
import type { ArtName } from '../../theme/art.generated';
import { colors, gradients } from '../../theme/tokens';
import { useProfile } from '../useProfile';

interface RoomAppearance {
  title: string;
  description: string;
  art: ArtName;
  color: string;
  gradient: readonly string[];
}

export function useRoomAppearance(roomId: RoomId): RoomAppearance {
  const { t } = useTranslation(['chat', 'common']);
  const { houseId, school } = useProfile();
  const house = getHouse(houseId ?? 1);
  const names = {
    house: t(`common:houses.${house.key}.name`),
    school: school?.name,
  };
  const text = {
    title: t(`rooms.${roomId}.title`, names),
    description: t(`rooms.${roomId}.description`, names),
  };

  if (roomId === 'school') {
    return {
      ...text,
      art: 'school',
      color: colors.lilac,
      gradient: gradients.university,
    };
  }
  const art: ArtName =
    roomId === 'uk-house' ? 'globe_showing_europe_africa' : house.art;
  return { ...text, art, color: house.color, gradient: house.gradient };
}
