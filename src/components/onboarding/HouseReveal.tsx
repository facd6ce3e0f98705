import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getHouse } from '../../config/houses';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedback } from '../../hooks/useFeedback';
import { colors, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { PopIn } from '../common/PopIn';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Confetti } from '../feedback/Confetti';
import { Screen } from '../layout/Screen';

const HEIGHT_FRACTION = 0.33;
const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

interface HouseRevealProps {
  houseId: number;
  onNext: () => void;
}

export function HouseReveal({
  houseId,
  onNext,
}: HouseRevealProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const playFeedback = useFeedback();
  const crestSize = useWindowDimensions().height * HEIGHT_FRACTION;
  const house = getHouse(houseId);
  const name = t(`common:houses.${house.key}.name`);

  useEffect(() => playFeedback('levelUp'), [playFeedback]);
  useAnnouncement(`${t('reveal.eyebrow')} ${name}`);

  return (
    <Screen
      backdrop={house.gradient}
      leading="none"
      contentStyle={styles.content}
      footer={
        <Button label={t('reveal.action', { house: name })} onPress={onNext} />
      }
    >
      <PopIn
        initialScale={0.2}
        style={[styles.crest, { width: crestSize, height: crestSize }]}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={crestSize} height={crestSize} viewBox="0 0 200 200">
            {RAY_ANGLES.map(angle => (
              <Path
                key={angle}
                d="M100 100 90 6q10-6 20 0Z"
                transform={`rotate(${angle} 100 100)`}
                fill={house.color}
                opacity={0.22}
              />
            ))}
            <Circle cx={100} cy={100} r={68} fill={house.color} />
            <Circle cx={100} cy={100} r={61} fill={colors.paper} />
          </Svg>
        </View>
        <Art name={house.art} size={crestSize * 0.45} />
      </PopIn>
      <PopIn delayMs={350} style={styles.text}>
        <ThemedText variant="subheading">{t('reveal.eyebrow')}</ThemedText>
        <ThemedText role="heading" variant="display" color={house.color}>
          {name}
        </ThemedText>
        <Tag
          label={t(`common:houses.${house.key}.members`)}
          color={house.color}
          isSolid
        />
        <ThemedText align="center">
          {t(`common:houses.${house.key}.motto`)}
        </ThemedText>
        <ThemedText variant="caption" color={colors.textMuted} align="center">
          {t('reveal.points')}
        </ThemedText>
      </PopIn>
      <Confetti />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
  crest: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { alignItems: 'center', gap: spacing.sm },
});
