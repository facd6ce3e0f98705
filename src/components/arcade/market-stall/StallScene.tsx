import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StallProduct } from '../../../api/generated/arcadeApi';
import type { MarketDay, Weather } from '../../../games/market-stall/rules';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { sceneColors } from '../../../theme/arcadePalette';
import type { ArtName } from '../../../theme/art.generated';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GradientPanel } from '../GradientPanel';

const ART_SIZE = 96;
const SHOPPERS_PER_CROWD_UNIT = 3.5;
const SHOPPER_ART: ArtName[] = [
  'woman_walking_medium_skin_tone',
  'man_in_manual_wheelchair_dark_skin_tone',
  'man_walking_light_skin_tone',
  'woman_running_dark_skin_tone',
  'man_walking_medium_dark_skin_tone',
  'woman_with_white_cane_light_skin_tone',
];
const STRIPE_COUNT = 7;
const ITEMS_PER_PICTURE = 20;
const MAX_PICTURE_COUNT = 4;
const WEATHER_ART: Record<Weather, ArtName> = {
  hot: 'sun',
  mild: 'sun_behind_cloud',
  wet: 'cloud_with_rain',
  cold: 'snowflake',
};

interface StallSceneProps {
  day: MarketDay;
  product: StallProduct;
  stock: number;
  /** Shows the actual weather in place of the forecast. */
  hasTraded: boolean;
}

export function StallScene({
  day,
  product,
  stock,
  hasTraded,
}: StallSceneProps): ReactElement {
  const { t } = useTranslation('games');
  const { sceneScale, isShortScreen } = useSceneLayout();
  const weather = hasTraded ? day.weather : day.forecast;
  const pictureCount = Math.min(
    MAX_PICTURE_COUNT,
    Math.ceil(stock / ITEMS_PER_PICTURE),
  );

  return (
    <GradientPanel stops={sceneColors.weather[weather]} style={styles.scene}>
      <Row style={styles.outlook}>
        <Art name={WEATHER_ART[weather]} size={ART_SIZE * sceneScale} />
        <View style={styles.outlookText}>
          <ThemedText variant={isShortScreen ? 'subheading' : 'heading'}>
            {t(hasTraded ? 'marketStall.weather' : 'marketStall.forecast', {
              weather: t(`marketStall.weathers.${weather}`),
            })}
          </ThemedText>
          <ThemedText variant={isShortScreen ? 'caption' : 'body'}>
            {day.event.text}
          </ThemedText>
        </View>
        <Art name={day.event.art} size={sizes.touchTarget} />
      </Row>
      {(!isShortScreen || !hasTraded) && (
        <View style={styles.stall}>
          <Row gap={0}>
            {Array.from({ length: STRIPE_COUNT }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.stripe,
                  {
                    height: sizes.touchTarget * sceneScale,
                    backgroundColor:
                      index % 2 ? colors.white : sceneColors.awning,
                  },
                ]}
              />
            ))}
          </Row>
          <Row
            gap={0}
            style={[
              styles.shelf,
              { height: (ART_SIZE + spacing.md) * sceneScale },
            ]}
          >
            <Art
              name="woman_cook_medium_dark_skin_tone"
              size={ART_SIZE * sceneScale}
            />
            {Array.from({ length: pictureCount }, (_, index) => (
              <PopIn key={index} initialScale={0.3}>
                <Art name={product.art} size={(ART_SIZE / 2.4) * sceneScale} />
              </PopIn>
            ))}
          </Row>
          <View
            style={[
              styles.counter,
              { paddingVertical: spacing.sm * sceneScale },
            ]}
          >
            <ThemedText
              variant="subheading"
              color={colors.textOnAccent}
              align="center"
            >
              {product.name}
            </ThemedText>
          </View>
        </View>
      )}
      {!isShortScreen && !hasTraded && (
        <Row gap={0} style={styles.pavement}>
          {SHOPPER_ART.slice(
            0,
            Math.round(day.event.crowdFactor * SHOPPERS_PER_CROWD_UNIT),
          ).map(name => (
            <Art key={name} name={name} size={sizes.control} />
          ))}
        </Row>
      )}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  scene: { gap: 0, padding: 0 },
  outlook: {
    flexGrow: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  outlookText: { flex: 1 },
  pavement: {
    alignSelf: 'stretch',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.xs,
    backgroundColor: colors.glass,
  },
  stall: { width: '80%', maxWidth: sizes.maxDialogWidth },
  stripe: {
    flex: 1,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  shelf: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
    borderLeftWidth: spacing.xs,
    borderRightWidth: spacing.xs,
    borderColor: sceneColors.woodEdge,
  },
  counter: {
    borderTopWidth: spacing.xs,
    borderColor: sceneColors.woodEdge,
    backgroundColor: sceneColors.wood,
  },
});
