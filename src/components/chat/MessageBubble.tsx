import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatMessageView } from '../../api/generated/chatApi';
import { REACTION_ART } from '../../config/chat';
import { getHouse } from '../../config/houses';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatTime } from '../../utils/format';
import { Art } from '../common/Art';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { SpringPressable } from '../common/SpringPressable';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const STATE_TAGS = {
  pending: { icon: Clock, color: colors.warning },
  hidden: { icon: EyeOff, color: colors.lilac },
};

interface MessageBubbleProps {
  message: ChatMessageView;
  isOwn: boolean;
  onPress: () => void;
}

export function MessageBubble({
  message,
  isOwn,
  onPress,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const { author, state, reactions } = message;
  const isLight = isOwn && state === 'visible';

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && <PlayerAvatar avatar={author.avatar} size={38} />}
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        <SpringPressable
          accessibilityHint={t('message.hint')}
          onPress={onPress}
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : styles.otherBubble,
            state !== 'visible' && [
              styles.heldBubble,
              { borderColor: STATE_TAGS[state].color },
            ],
          ]}
        >
          <Row isWrapping style={styles.heading}>
            <ThemedText
              variant="captionStrong"
              color={
                isLight
                  ? colors.textOnAccent
                  : getHouse(author.houseId ?? 1).color
              }
            >
              {isOwn ? t('message.you') : author.displayName}
            </ThemedText>
            <ThemedText
              variant="caption"
              color={isLight ? colors.textOnAccent : colors.textMuted}
            >
              {formatTime(message.createdAt)}
            </ThemedText>
          </Row>
          <ThemedText color={isLight ? colors.textOnAccent : colors.text}>
            {message.text}
          </ThemedText>
        </SpringPressable>
        {state !== 'visible' && (
          <Tag label={t(`message.${state}.label`)} {...STATE_TAGS[state]} />
        )}
        {state === 'visible' && reactions.length > 0 && (
          <Row isWrapping gap={spacing.xs} style={styles.reactions}>
            {reactions.map(({ kind, count }) => (
              <Row
                key={kind}
                accessible
                role="img"
                aria-label={t('reactions.count', {
                  name: t(`reactions.${kind}`),
                  count,
                })}
                gap={spacing.xs}
                style={[
                  styles.reaction,
                  kind === message.ownReaction && styles.ownReaction,
                ]}
              >
                <Art name={REACTION_ART[kind]} size={18} />
                <ThemedText variant="captionStrong">{count}</ThemedText>
              </Row>
            ))}
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xl },
  ownRow: { paddingRight: 0, paddingLeft: spacing.xxl + spacing.lg },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  ownColumn: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  otherBubble: {
    borderTopLeftRadius: radii.small,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: {
    borderTopRightRadius: radii.small,
    borderColor: colors.lilac,
    backgroundColor: colors.lilac,
  },
  heldBubble: { borderStyle: 'dashed', backgroundColor: colors.surfaceSunken },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  reactions: { marginTop: -spacing.sm, marginHorizontal: spacing.md },
  reaction: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceRaised,
  },
  ownReaction: { borderColor: colors.primary },
});
