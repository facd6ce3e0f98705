import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { avatarsApi } from '../../api/generated/avatarsApi';
import { passportApi } from '../../api/generated/passportApi';
import { pinsApi } from '../../api/generated/pinsApi';
import { trophiesApi } from '../../api/generated/trophiesApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const MIN_WIDTH_FOR_LARGE_ART = 340;

/** The four tiles under the room. Their reads also store those screens for offline use. */
export function DormLinks(): ReactElement {
  const { t } = useTranslation('dorm');
  const navigation = useNavigation();
  const isWide = useContentLayout().contentWidth >= MIN_WIDTH_FOR_LARGE_ART;
  const cabinet = useCachedQuery(
    trophiesApi.endpoints.getTrophyCabinet,
    undefined,
  ).data;
  const board = useCachedQuery(pinsApi.endpoints.listPins, undefined).data;
  const studio = useCachedQuery(
    avatarsApi.endpoints.getAvatarStudio,
    undefined,
  ).data;
  const passport = useCachedQuery(
    passportApi.endpoints.getPassport,
    undefined,
  ).data;
  const newOptionCount = studio?.options.filter(option => option.isNew).length;

  const links = [
    {
      screen: 'TrophyCabinet',
      art: 'trophy',
      note: cabinet && t('links.earned', { count: cabinet.earnedCount }),
    },
    {
      screen: 'MoodBoard',
      art: 'pushpin',
      note: board && t('moodBoard.pinCount', board),
    },
    {
      screen: 'AvatarStudio',
      art: 'billed_cap',
      note: newOptionCount
        ? t('links.newItems', { count: newOptionCount })
        : t('links.changeLook'),
    },
    {
      screen: 'CareerPassport',
      art: 'blue_book',
      note: passport && t('links.stamps', { count: passport.totalCount }),
    },
  ] as const;

  return (
    <Row isWrapping gap={spacing.md} style={styles.links}>
      {links.map(({ screen, art, note }) => (
        <Card
          key={screen}
          onPress={() => navigation.navigate(screen)}
          style={styles.tile}
        >
          <Art name={art} size={isWide ? sizes.touchTarget : sizes.artSmall} />
          <View style={styles.text}>
            <ThemedText maxFontSizeMultiplier={1.3} variant="subheading">
              {t(`links.${screen}`)}
            </ThemedText>
            {note !== undefined && (
              <ThemedText
                maxFontSizeMultiplier={1.3}
                variant="caption"
                color={colors.textMuted}
              >
                {note}
              </ThemedText>
            )}
          </View>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
