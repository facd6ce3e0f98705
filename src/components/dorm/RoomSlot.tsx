import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Decoration, DormSlot } from '../../api/generated/dormApi';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { SpringPressable } from '../common/SpringPressable';
import { getPositionStyle, SLOT_POSITIONS } from './roomGeometry';

const ART_FRACTION = 0.9;
const EMPTY_MARKER_SIZE = 38;

interface RoomSlotProps {
  slot: DormSlot;
  decoration: Decoration | undefined;
  scale: number;
  /** Set while a decoration is being moved: whether it can go here. */
  isMoveTarget?: boolean;
  onPress: () => void;
}

export function RoomSlot({
  slot,
  decoration,
  scale,
  isMoveTarget,
  onPress,
}: RoomSlotProps): ReactElement {
  const { t } = useTranslation('dorm');
  const position = SLOT_POSITIONS[slot.index];
  const markerSize = EMPTY_MARKER_SIZE * scale;

  return (
    <SpringPressable
      aria-label={t('room.slotLabel', {
        zone: t(`room.zones.${slot.zone}`),
        number: slot.index + 1,
        content: decoration?.name ?? t('room.emptySlot'),
      })}
      disabled={isMoveTarget === false}
      onPress={onPress}
      style={[
        getPositionStyle(position, scale),
        styles.slot,
        isMoveTarget && styles.moveTarget,
      ]}
    >
      {decoration && (
        <PopIn
          key={decoration.id}
          initialScale={0.4}
          style={slot.zone !== 'wall' && styles.standing}
        >
          <Art
            name={decoration.art}
            size={position.size * scale * ART_FRACTION}
          />
        </PopIn>
      )}
      {!decoration && isMoveTarget !== false && (
        <View
          style={[
            styles.marker,
            slot.zone === 'floor' && styles.standingMarker,
            { width: markerSize, height: markerSize },
          ]}
        >
          <Plus color={colors.white} size={sizes.iconSmall} strokeWidth={3} />
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  standing: { marginTop: 'auto' },
  standingMarker: { marginTop: 'auto', marginBottom: spacing.sm },
  moveTarget: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primary, 0.25),
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small + 2,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.white, 0.6),
  },
});
