import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Art } from '../../components/common/Art';
import { CoinBalance } from '../../components/common/CoinBalance';
import { Floating } from '../../components/common/Floating';
import { RowCard } from '../../components/common/RowCard';
import { SpeechBubble } from '../../components/common/SpeechBubble';
import { Screen } from '../../components/layout/Screen';
import { Island } from '../../components/world/Island';
import { DISTRICTS } from '../../config/districts';
import { useContentLayout } from '../../hooks/useContentLayout';
import type { ScreenProps } from '../../navigation/types';

const MAX_ISLAND_WIDTH = 340;

export function DistrictScreen({
  navigation,
  route,
}: ScreenProps<'District'>): ReactElement {
  const { t } = useTranslation('world');
  const { districtId } = route.params;
  const { color, characterArt, buildings } = DISTRICTS[districtId];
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
      {buildings.map(({ screen, art }) => (
        <RowCard
          key={screen}
          art={art}
          accentColor={color}
          title={t(`buildings.${screen}.name`)}
          subtitle={t(`buildings.${screen}.description`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  island: { alignItems: 'center' },
});
