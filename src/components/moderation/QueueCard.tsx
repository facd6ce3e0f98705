import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueueAuthor } from '../../api/generated/moderationApi';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface QueueCardProps {
  author: QueueAuthor;
  caption: string;
  text: string;
  isUrgent?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function QueueCard({
  author,
  caption,
  text,
  isUrgent = false,
  onPress,
  children,
}: QueueCardProps): ReactElement {
  return (
    <Card
      onPress={onPress}
      outlineColor={isUrgent ? colors.error : undefined}
      style={styles.card}
    >
      <Row gap={spacing.md}>
        <PlayerAvatar avatar={author.avatar} size={40} />
        <View style={styles.author}>
          <ThemedText variant="subheading">{author.displayName}</ThemedText>
          <ThemedText variant="caption" color={colors.textMuted}>
            {caption}
          </ThemedText>
        </View>
        <ChevronRight color={colors.textMuted} size={sizes.icon} />
      </Row>
      <ThemedText numberOfLines={3}>{text}</ThemedText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  author: { flex: 1 },
});
