import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { useClearGuideConversationMutation } from '../../api/generated/guideApi';
import {
  memoriesApi,
  useDeleteMemoryMutation,
  useSaveMemorySettingsMutation,
} from '../../api/generated/memoriesApi';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SwitchField } from '../../components/forms/SwitchField';
import { GoalForm } from '../../components/guide/GoalForm';
import { MemoryList } from '../../components/guide/MemoryList';
import { MemorySky } from '../../components/guide/MemorySky';
import { Screen } from '../../components/layout/Screen';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToast } from '../../hooks/useToast';

export function GuideMemoryScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const showToast = useToast();
  const query = useLiveQuery(memoriesApi.endpoints.listMemories, undefined);
  const [deleteMemory] = useDeleteMemoryMutation();
  const [saveSettings] = useSaveMemorySettingsMutation();
  const [clearConversation] = useClearGuideConversationMutation();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  async function reportOutcome(
    request: Promise<{ error?: unknown }>,
    successMessage?: string,
  ): Promise<void> {
    const { error } = await request;
    if (error) {
      showToast('error', toApiError(error).message);
    } else if (successMessage) {
      showToast('success', successMessage);
    }
  }

  return (
    <Screen title={t('memory.title')} backdrop="sky">
      <QueryContent
        query={query}
        offlineMessage={t('memory.offline')}
        skeleton={<Skeleton blockHeights={[210, 70, 160]} />}
      >
        {({ items, isEnabled, maxTextLength }) => (
          <>
            <MemorySky items={items} isEnabled={isEnabled} />
            <ThemedText role="heading" variant="heading" align="center">
              {items.length > 0
                ? t('memory.count', { count: items.length })
                : t('memory.emptyTitle')}
            </ThemedText>
            <MemoryList
              items={items}
              onDelete={memoryId =>
                reportOutcome(deleteMemory({ memoryId }), t('memory.deleted'))
              }
            />
            {isEnabled && <GoalForm maxLength={maxTextLength} />}
            <Card>
              <SwitchField
                label={t('memory.switch')}
                hint={t(isEnabled ? 'memory.onHint' : 'memory.offHint')}
                value={isEnabled}
                onChange={value =>
                  reportOutcome(saveSettings({ body: { isEnabled: value } }))
                }
              />
            </Card>
            <Button
              label={t('memory.clear')}
              variant="link"
              onPress={() => setIsConfirmingClear(true)}
            />
          </>
        )}
      </QueryContent>
      <ConfirmDialog
        isOpen={isConfirmingClear}
        title={t('memory.clearTitle')}
        message={t('memory.clearMessage')}
        confirmLabel={t('memory.clear')}
        isDestructive
        onConfirm={() => {
          setIsConfirmingClear(false);
          reportOutcome(clearConversation(), t('memory.cleared'));
        }}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
