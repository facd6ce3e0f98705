import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Art } from '../../components/common/Art';
import { CoinBalance } from '../../components/common/CoinBalance';
import { Floating } from '../../components/common/Floating';
import { RowCard } from '../../components/common/RowCard';
import { SpeechBubble } from '../../components/common/SpeechBubble';
import { Tag } from '../../components/common/Tag';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { QuestCard } from '../../components/quests/QuestCard';
import { Island } from '../../components/world/Island';
import { DISTRICTS } from '../../config/districts';
import { useQuestBoard } from '../../hooks/quests/useQuestBoard';
import { useContentLayout } from '../../hooks/useContentLayout';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme/tokens';
import {
  countBuildingQuests,
  selectDistrictQuests,
} from '../../utils/quests/questSelectors';

const MAX_ISLAND_WIDTH = 340;

export function DistrictScreen({
  navigation,
  route,
}: ScreenProps<'District'>): ReactElement {
  const { t } = useTranslation(['world', 'quests']);
  const { districtId } = route.params;
  const { color, characterArt, buildings } = DISTRICTS[districtId];
  const quests = selectDistrictQuests(
    useQuestBoard().data?.quests ?? [],
    districtId,
  );
  const islandWidth = Math.min(
    MAX_ISLAND_WIDTH,
    useContentLayout().contentWidth * 0.8,
  );

  return (
    <Screen
      title={t(`districts.${districtId}.name`)}
      backdrop={districtId}
      headerRight={<CoinBalance />}
    >
      <Floating style={[styles.island, { marginBottom: -islandWidth * 0.22 }]}>
        <Island districtId={districtId} width={islandWidth} />
      </Floating>
      <SpeechBubble
        portrait={<Art name={characterArt} size={64} />}
        speakerName={t(`districts.${districtId}.character`)}
        text={t(`districts.${districtId}.greeting`)}
      />
      {buildings.map(({ screen, art }) => {
        const questCount = countBuildingQuests(quests, screen);
        return (
          <RowCard
            key={screen}
            art={art}
            accentColor={color}
            title={t(`buildings.${screen}.name`)}
            subtitle={t(`buildings.${screen}.description`)}
            trailing={
              questCount > 0 ? (
                <Tag
                  label={t('questCount', { count: questCount })}
                  color={colors.primary}
                  isSolid
                />
              ) : undefined
            }
            onPress={() => navigation.navigate(screen)}
          />
        );
      })}
      {quests.length > 0 && (
        <Section title={t('quests:district.title')}>
          {quests.map(quest => (
            <QuestCard key={quest.id} quest={quest} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  island: { alignItems: 'center' },
});
