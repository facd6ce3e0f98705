import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatRoomView } from '../../api/generated/chatApi';
import { useRoomAppearance } from '../../hooks/chat/useRoomAppearance';
import { useProfile } from '../../hooks/useProfile';
import { colors, sizes, spacing } from '../../theme/tokens';
import { ArtTile } from '../common/ArtTile';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';

interface RoomCardProps {
  room: ChatRoomView;
  onPress: () => void;
}

export function RoomCard({ room, onPress }: RoomCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const profile = useProfile();
  const { title, description, art, color } = useRoomAppearance(room.id);
  const leading = <ArtTile name={art} color={color} size={68} />;
  const latest = room.latestMessage;

  if (room.status !== 'open') {
    return (
      <RowCard
        leading={leading}
        title={title}
        subtitle={t(`closed.${room.status}`)}
        trailing={<Lock color={colors.textMuted} size={sizes.icon} />}
      />
    );
  }
  return (
    <RowCard
      leading={leading}
      title={title}
      subtitle={description}
      onPress={onPress}
    >
      <View style={styles.preview}>
        <ThemedText variant="caption" numberOfLines={2}>
          {latest && (
            <ThemedText variant="captionStrong" color={color}>
              {t('rooms.authorPrefix', {
                name:
                  latest.author.id === profile.id
                    ? t('message.you')
                    : latest.author.displayName,
              })}
            </ThemedText>
          )}
          {latest?.text ?? t('rooms.noMessages')}
        </ThemedText>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  preview: { marginTop: spacing.xs },
});
