import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toApiError } from '../../api/apiError';
import {
  moderationApi,
  type QueueDecision,
  useDecideModerationItemMutation,
} from '../../api/generated/moderationApi';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ItemDetails } from '../../components/moderation/ItemDetails';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';

const DECISION_VARIANTS = {
  approve: 'success',
  restore: 'success',
  hide: 'danger',
  resolve: 'primary',
} as const;

export function ModerationItemScreen({
  navigation,
  route,
}: ScreenProps<'ModerationItem'>): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const { itemId } = route.params;
  const query = useLiveQuery(moderationApi.endpoints.getModerationItem, {
    itemId,
  });
  const [decideItem, { isLoading, originalArgs }] =
    useDecideModerationItemMutation();
  const decisions = query.data?.decisions ?? [];

  async function submitDecision(decision: QueueDecision): Promise<void> {
    const { error } = await decideItem({ itemId, body: { decision } });
    if (error) {
      showToast('error', toApiError(error).message);
    } else {
      showToast('success', t(`decisions.${decision}.done`));
      navigation.goBack();
    }
  }

  const footer = decisions.length > 0 && (
    <Row>
      {decisions.map(decision => (
        <Button
          key={decision}
          label={t(`decisions.${decision}.label`)}
          variant={DECISION_VARIANTS[decision]}
          isLoading={isLoading && originalArgs?.body.decision === decision}
          isDisabled={isLoading}
          onPress={() => submitDecision(decision)}
          style={styles.decision}
        />
      ))}
    </Row>
  );

  return (
    <Screen title={t('item.title')} backdrop="sky" footer={footer}>
      <QueryContent query={query} offlineMessage={t('offline')}>
        {item => <ItemDetails item={item} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  decision: { flex: 1 },
});
