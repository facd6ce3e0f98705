import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type PlacementDetail,
  placementsApi,
} from '../../api/generated/placementsApi';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { ThemedText } from '../../components/common/ThemedText';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { SKILL_APPEARANCE } from '../../config/skills';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme/tokens';
import { formatDate } from '../../utils/format';

export function PlacementsScreen({
  navigation,
}: ScreenProps<'Placements'>): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useCachedQuery(
    placementsApi.endpoints.listPlacements,
    undefined,
  );
  const isFull =
    query.data !== undefined &&
    query.data.items.length >= query.data.limits.maxPlacementCount;

  function renderPlacement({
    id,
    organisation,
    role,
    startedOn,
    dayCount,
    skill,
    reflection,
  }: PlacementDetail): ReactElement {
    return (
      <RowCard
        key={id}
        title={organisation}
        subtitle={t('placements.summary', {
          role,
          date: formatDate(startedOn),
          count: dayCount,
        })}
        art={SKILL_APPEARANCE[skill].art}
        accentColor={SKILL_APPEARANCE[skill].color}
        onPress={() =>
          navigation.navigate('PlacementForm', { placementId: id })
        }
      >
        {reflection !== '' && (
          <ThemedText variant="caption" color={colors.text} numberOfLines={3}>
            {reflection}
          </ThemedText>
        )}
      </RowCard>
    );
  }

  return (
    <Screen
      title={t('placements.title')}
      backdrop="careers"
      footer={
        query.data && (
          <Button
            label={t('placements.add')}
            isDisabled={isFull}
            onPress={() => navigation.navigate('PlacementForm')}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <StateMessage
              art="spiral_notepad"
              title={t('placements.emptyTitle')}
              message={t('placements.emptyMessage')}
            />
          ) : (
            <>
              {items.map(renderPlacement)}
              <Notice
                message={t(isFull ? 'placements.full' : 'placements.privacy')}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
