import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Decoration, Dorm, DormSlot } from '../../api/generated/dormApi';
import { getHouse } from '../../config/houses';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useFeedback } from '../../hooks/useFeedback';
import { useProfile } from '../../hooks/useProfile';
import { useWrite } from '../../hooks/useWrite';
import { assignSlotWrite } from '../../store/writes/dormWrites';
import { colors, radii, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { DecorationSheet } from './DecorationSheet';
import { RoomBackdrop } from './RoomBackdrop';
import { getPositionStyle, PET_POSITION, ROOM_WIDTH } from './roomGeometry';
import { RoomSlot } from './RoomSlot';

const MAX_ROOM_WIDTH = 540;

interface DormRoomProps {
  dorm: Dorm;
  /** Draws what stands on the rug, `size` points wide. */
  renderPet: (size: number) => ReactNode;
}

/** The furnished room. A slot opens its decorations, or receives the one that is being moved. */
export function DormRoom({ dorm, renderPet }: DormRoomProps): ReactElement {
  const { t } = useTranslation(['dorm', 'common']);
  const { houseId } = useProfile();
  const playFeedback = useFeedback();
  const assignSlot = useWrite(assignSlotWrite);
  const scale =
    Math.min(useContentLayout().contentWidth, MAX_ROOM_WIDTH) / ROOM_WIDTH;
  const [openSlotIndex, setOpenSlotIndex] = useState<number>();
  const [movedDecoration, setMovedDecoration] = useState<Decoration>();
  const movePrompt =
    movedDecoration && t('room.movePrompt', { name: movedDecoration.name });
  useAnnouncement(movePrompt);

  function selectSlot(slot: DormSlot): void {
    playFeedback('tap');
    if (movedDecoration) {
      assignSlot({
        slotIndex: slot.index,
        body: { decorationId: movedDecoration.id },
      });
      setMovedDecoration(undefined);
    } else {
      setOpenSlotIndex(slot.index);
    }
  }

  return (
    <>
      <View style={styles.room}>
        <RoomBackdrop
          scale={scale}
          rugColor={houseId ? getHouse(houseId).color : colors.pink}
        />
        {dorm.slots.map(slot => (
          <RoomSlot
            key={slot.index}
            slot={slot}
            decoration={dorm.decorations.find(
              ({ id }) => id === slot.decorationId,
            )}
            scale={scale}
            isMoveTarget={movedDecoration && movedDecoration.zone === slot.zone}
            onPress={() => selectSlot(slot)}
          />
        ))}
        <View style={getPositionStyle(PET_POSITION, scale)}>
          {renderPet(PET_POSITION.size * scale)}
        </View>
      </View>
      {movePrompt && (
        <Card outlineColor={colors.primary} style={styles.prompt}>
          <ThemedText style={styles.promptText}>{movePrompt}</ThemedText>
          <Button
            isCompact
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={() => setMovedDecoration(undefined)}
          />
        </Card>
      )}
      {openSlotIndex !== undefined && (
        <DecorationSheet
          dorm={dorm}
          slot={dorm.slots[openSlotIndex]}
          onMove={setMovedDecoration}
          onClose={() => setOpenSlotIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  room: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.dialog },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  promptText: { flex: 1 },
});
