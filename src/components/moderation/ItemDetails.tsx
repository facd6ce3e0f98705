import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueueItemDetail } from '../../api/generated/moderationApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, spacing } from '../../theme/tokens';
import { formatDateTime } from '../../utils/format';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { Section } from '../layout/Section';
import { AuthorCard } from './AuthorCard';
import { LogEntryRow } from './LogEntryRow';
import { MessageContext } from './MessageContext';
import { ReasonTags } from './ReasonTags';

export function ItemDetails({ item }: { item: QueueItemDetail }): ReactElement {
  const { t } = useTranslation('moderation');
  const { isTablet } = useContentLayout();
  const hasContext =
    item.earlierMessages.length + item.laterMessages.length > 0;
  const columnStyle = [styles.column, isTablet && styles.tabletColumn];

  return (
    <View style={[styles.columns, isTablet && styles.tabletColumns]}>
      <View style={columnStyle}>
        <ReasonTags
          reasons={item.reasons}
          reports={item.reports}
          isUrgent={item.isUrgent}
        />
        <Card isPaper>
          <ThemedText variant="captionStrong" color={colors.textMutedOnPaper}>
            {`${t(`sources.${item.roomId ?? item.source}`)} · ${formatDateTime(item.createdAt)}`}
          </ThemedText>
          <ThemedText
            selectable
            variant="bodyStrong"
            color={colors.textOnAccent}
          >
            {item.text}
          </ThemedText>
          <ThemedText variant="caption" color={colors.textMutedOnPaper}>
            {t(`states.${item.messageState ?? 'private'}`)}
          </ThemedText>
        </Card>
        {item.isUrgent && !item.resolvedAt && (
          <Notice
            tone="error"
            title={t('item.urgentTitle')}
            message={t('item.urgentMessage')}
          />
        )}
        <AuthorCard item={item} />
      </View>
      {(hasContext || item.history.length > 0) && (
        <View style={columnStyle}>
          {hasContext && (
            <Section title={t('item.contextTitle')}>
              <MessageContext item={item} />
            </Section>
          )}
          {item.history.length > 0 && (
            <Section title={t('item.historyTitle')}>
              {item.history.map(entry => (
                <LogEntryRow key={entry.id} entry={entry} />
              ))}
            </Section>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md },
  tabletColumns: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
  },
  column: { gap: spacing.md },
  tabletColumn: { flex: 1 },
});
