import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  QueueContextMessage,
  QueueItemDetail,
} from '../../api/generated/moderationApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatDateTime } from '../../utils/format';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

function ContextMessage({
  message,
}: {
  message: QueueContextMessage;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const details = [message.authorName, formatDateTime(message.createdAt)];
  if (message.state !== 'visible') {
    details.push(t(`context.${message.state}`));
  }
  return (
    <View accessible style={styles.neighbour}>
      <ThemedText variant="caption" color={colors.textMuted}>
        {details.join(' · ')}
      </ThemedText>
      <ThemedText>{message.text}</ThemedText>
    </View>
  );
}

/** The room's conversation, with the item's message highlighted. */
export function MessageContext({
  item,
}: {
  item: QueueItemDetail;
}): ReactElement {
  return (
    <Card style={styles.card}>
      {item.earlierMessages.map(message => (
        <ContextMessage key={message.id} message={message} />
      ))}
      <View accessible style={styles.subject}>
        <ThemedText variant="captionStrong" color={colors.primary}>
          {`${item.author.displayName} · ${formatDateTime(item.createdAt)}`}
        </ThemedText>
        <ThemedText variant="bodyStrong">{item.text}</ThemedText>
      </View>
      {item.laterMessages.map(message => (
        <ContextMessage key={message.id} message={message} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: 0 },
  neighbour: { padding: spacing.sm },
  subject: {
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceSunken,
  },
});
