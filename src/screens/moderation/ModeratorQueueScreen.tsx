import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moderationApi } from '../../api/generated/moderationApi';
import { Art } from '../../components/common/Art';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { ThemedText } from '../../components/common/ThemedText';
import { LiveText } from '../../components/feedback/LiveText';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ItemsTab } from '../../components/moderation/ItemsTab';
import { LogTab } from '../../components/moderation/LogTab';
import { QuestionsTab } from '../../components/moderation/QuestionsTab';
import { QUEUE_PAGE_SIZE } from '../../components/moderation/QueueList';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme/tokens';

const TAB_NAMES = ['open', 'questions', 'resolved', 'log'] as const;

export function ModeratorQueueScreen({
  navigation,
}: ScreenProps<'ModeratorQueue'>): ReactElement {
  const { t } = useTranslation(['moderation', 'settings']);
  const { school } = useProfile();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('open');
  // The same arguments as the tabs' first pages, so the requests are shared.
  const openItems = useLiveQuery(moderationApi.endpoints.listModerationItems, {
    status: 'open',
    offset: 0,
    limit: QUEUE_PAGE_SIZE,
  }).data;
  const questions = useLiveQuery(
    moderationApi.endpoints.listModerationQuestions,
    undefined,
  ).data;
  const counts = [
    openItems && t('summary.items', { count: openItems.totalCount }),
    questions && t('summary.questions', { count: questions.totalCount }),
  ];

  return (
    <Screen
      title={t('title')}
      leading="none"
      backdrop="sky"
      isScrollable={false}
      headerRight={
        <IconButton
          icon={Settings}
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Row gap={spacing.md}>
        <Art name="shield" size={44} />
        <View style={styles.summary}>
          <ThemedText variant="subheading" maxFontSizeMultiplier={1.3}>
            {school?.name ?? t('summary.allSchools')}
          </ThemedText>
          <LiveText
            variant="caption"
            color={colors.textMuted}
            maxFontSizeMultiplier={1.3}
          >
            {counts.filter(Boolean).join(' · ') || t('summary.fallback')}
          </LiveText>
        </View>
      </Row>
      <SegmentedTabs
        tabs={TAB_NAMES.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {(tabName === 'open' || tabName === 'resolved') && (
        <ItemsTab key={tabName} status={tabName} />
      )}
      {tabName === 'questions' && <QuestionsTab />}
      {tabName === 'log' && <LogTab />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
