import { BusinessNameField } from '../../components/business/BusinessNameField';
import { useDraftStorage } from '../../hooks/useDraftStorage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Art } from '../../components/common/Art';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { OptionTile } from '../../components/common/OptionTile';
import { Tag } from '../../components/common/Tag';
import { ThemedText } from '../../components/common/ThemedText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Grid } from '../../components/layout/Grid';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { IslandOrnament } from '../../components/world/IslandOrnament';
import { createBusiness } from '../../games/business/business';
import { IDEA_IDS, IDEAS } from '../../games/business/ideas';
import { archiveBusiness } from '../../games/business/portfolio';
import type { BusinessPortfolio, IdeaId } from '../../games/business/types';
import { createSeed } from '../../games/random';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useDocument } from '../../hooks/useDocument';
import { useDraft } from '../../hooks/useDraft';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { businessDocument } from '../../store/writes/businessWrites';
import { colors, spacing } from '../../theme/tokens';
import { formatPounds } from '../../utils/format';

export function NewBusinessScreen({
  navigation,
}: ScreenProps<'NewBusiness'>): ReactElement {
  const { t } = useTranslation('business');
  const { ids } = useServices();
  const { isTablet, isTall } = useContentLayout();
  const { query, saveContent } = useDocument(businessDocument);
  const [ideaId, setIdeaId, clearIdeaId] = useDraft<IdeaId>(
    'business:new:idea',
    IDEA_IDS[0],
  );
  const nameDraft = useDraftStorage('business:new:name', '');
  const portfolio = query.data?.content;
  const idea = IDEAS[ideaId];
  const suggestedName = t(`ideas.${ideaId}.suggestedName`);

  function startBusiness(previousPortfolio: BusinessPortfolio) {
    const current = createBusiness(
      ids.createUuid(),
      createSeed(),
      ideaId,
      nameDraft.readDraft().trim() || suggestedName,
    );
    saveContent({ ...archiveBusiness(previousPortfolio), current });
    clearIdeaId();
    nameDraft.clearDraft();
    navigation.replace('BrandStudio');
  }

  return (
    <Screen
      title={t('newBusiness.title')}
      backdrop="startup"
      footer={
        portfolio && (
          <Button
            label={t('newBusiness.start')}
            onPress={() => startBusiness(portfolio)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {() => (
          <>
            {/* Grid adds a column on a tablet; three columns make two full rows. */}
            <Grid columnCount={isTablet ? 2 : 3} gap={spacing.sm}>
              {IDEA_IDS.map(id => (
                <OptionTile
                  key={id}
                  label={t(`ideas.${id}.name`)}
                  isSelected={id === ideaId}
                  onPress={() => setIdeaId(id)}
                >
                  <Art name={IDEAS[id].art} size={isTall ? 112 : 64} />
                  <ThemedText
                    variant="captionStrong"
                    align="center"
                    maxFontSizeMultiplier={1.5}
                  >
                    {t(`ideas.${id}.name`)}
                  </ThemedText>
                </OptionTile>
              ))}
            </Grid>
            <Card>
              <ThemedText variant="subheading">
                {t(`ideas.${ideaId}.problem`)}
              </ThemedText>
              <ThemedText color={colors.textMuted}>
                {t(`ideas.${ideaId}.challenge`)}
              </ThemedText>
              <Row isWrapping gap={spacing.xs}>
                <Tag
                  color={colors.warning}
                  label={t('newBusiness.unitCost', {
                    amount: formatPounds(idea.unitCost),
                  })}
                />
                <Tag
                  color={colors.success}
                  label={t('newBusiness.typicalPrice', {
                    amount: formatPounds(idea.typicalPrice),
                  })}
                />
                <Tag
                  label={t('newBusiness.rent', {
                    amount: formatPounds(idea.rent),
                  })}
                />
              </Row>
            </Card>
            <BusinessNameField
              draft={nameDraft}
              suggestedName={suggestedName}
            />
            {isTall && <IslandOrnament districtId="startup" />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
