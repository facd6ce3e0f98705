import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toApiError } from '../../api/apiError';
import {
  type MutePeriod,
  type QueueItemDetail,
  useMuteItemAuthorMutation,
  useUnmuteItemAuthorMutation,
} from '../../api/generated/moderationApi';
import { useToast } from '../../hooks/useToast';
import { colors, spacing } from '../../theme/tokens';
import { formatDateTime } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Row';
import { Sheet } from '../layout/Sheet';

const MUTE_PERIODS: readonly MutePeriod[] = ['hour', 'day', 'week', 'month'];

export function AuthorCard({ item }: { item: QueueItemDetail }): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [muteAuthor, muteRequest] = useMuteItemAuthorMutation();
  const [unmuteAuthor, unmuteRequest] = useUnmuteItemAuthorMutation();
  const {
    displayName,
    realName,
    avatar,
    accountName,
    age,
    schoolName,
    mutedUntil,
  } = item.author;
  const details = [
    age && t('author.age', { age }),
    schoolName ?? t('author.noSchool'),
  ];

  /** A null `period` ends the mute. */
  async function submitMute(period: MutePeriod | null): Promise<void> {
    setIsSheetOpen(false);
    const itemId = item.id;
    const { error } = await (period
      ? muteAuthor({ itemId, body: { period } })
      : unmuteAuthor({ itemId }));
    if (error) {
      showToast('error', toApiError(error).message);
    } else if (!period) {
      showToast('success', t('mute.ended'));
    }
  }

  return (
    <Card style={styles.card}>
      <Row gap={spacing.md}>
        <PlayerAvatar avatar={avatar} size={56} />
        <View style={styles.text}>
          <ThemedText variant="bodyStrong">
            {realName ?? displayName}
          </ThemedText>
          {realName && (
            <ThemedText variant="caption">
              {t('author.displayName', { displayName })}
            </ThemedText>
          )}
          {accountName && (
            <ThemedText selectable variant="caption">
              {t('author.account', { accountName })}
            </ThemedText>
          )}
          <ThemedText variant="caption" color={colors.textMuted}>
            {details.filter(Boolean).join(' · ')}
          </ThemedText>
        </View>
      </Row>
      {mutedUntil && (
        <Notice
          tone="warning"
          message={t('mute.until', { time: formatDateTime(mutedUntil) })}
        />
      )}
      <Button
        label={t(mutedUntil ? 'mute.end' : 'mute.open')}
        icon={mutedUntil ? undefined : BellOff}
        variant="secondary"
        isCompact
        isLoading={muteRequest.isLoading || unmuteRequest.isLoading}
        onPress={() => (mutedUntil ? submitMute(null) : setIsSheetOpen(true))}
      />
      <Sheet
        title={t('mute.title', { name: displayName })}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <ThemedText color={colors.textMuted}>
          {t('mute.explanation')}
        </ThemedText>
        {MUTE_PERIODS.map(period => (
          <Button
            key={period}
            label={t(`mute.periods.${period}`)}
            variant="secondary"
            onPress={() => submitMute(period)}
          />
        ))}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { flex: 1 },
});
