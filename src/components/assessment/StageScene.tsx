import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Path } from 'react-native-svg';
import { useSceneLayout } from '../../hooks/arcade/useSceneLayout';
import { useContentLayout } from '../../hooks/useContentLayout';
import { sceneColors } from '../../theme/arcadePalette';
import type { ArtName } from '../../theme/art.generated';
import { furniturePalette } from '../../theme/interviewPalette';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { SceneBackdrop } from '../arcade/SceneBackdrop';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';
import { RoomWall } from '../interviews/RoomWall';
import { Row } from '../layout/Row';

const AUDIENCE_ART: ArtName[] = [
  'man_office_worker_light_skin_tone',
  'woman_office_worker_dark_skin_tone',
  'man_office_worker_medium_skin_tone',
];

const ASSESSOR_SIZE = 84;
const SCREEN_HEIGHT_RATIO = 0.37;

interface StageSceneProps {
  art: string;
  /** Undefined until the slide has been chosen. */
  slideText: string | undefined;
  slideNumber: number;
  slideCount: number;
  /** During the talk, the slide is larger and the assessors are watching. */
  isLive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One slide, projected on a screen between curtains. */
export function StageScene({
  art,
  slideText,
  slideNumber,
  slideCount,
  isLive = false,
  style,
}: StageSceneProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { contentWidth } = useContentLayout();
  const { sceneScale } = useSceneLayout();
  return (
    <RoomWall formatId="strengths" style={[styles.stage, style]}>
      <SceneBackdrop>
        <Path
          d="M46 100 12 48h76L54 100z"
          fill={sceneColors.spotlight}
          opacity={0.14}
        />
        <Path
          d="M0 0h13Q11 55 0 85zM100 0H87q2 55 13 85z"
          fill={sceneColors.skyline}
          opacity={0.4}
        />
      </SceneBackdrop>
      <View style={styles.projection}>
        <View
          style={[
            styles.screen,
            { minHeight: contentWidth * SCREEN_HEIGHT_RATIO },
          ]}
        >
          <PopIn key={slideText} style={styles.slide}>
            <Art
              name={art}
              size={(isLive ? sizes.artLarge : sizes.control) * sceneScale}
              style={!slideText && styles.faded}
            />
            <ThemedText
              variant={isLive ? 'heading' : 'subheading'}
              color={slideText ? colors.textOnAccent : colors.textMutedOnPaper}
              align="center"
            >
              {slideText ?? t('presentation.emptySlide')}
            </ThemedText>
          </PopIn>
          {isLive && (
            <ThemedText
              variant="caption"
              color={colors.textMutedOnPaper}
              align="center"
            >
              {t('presentation.slide', {
                number: slideNumber,
                total: slideCount,
              })}
            </ThemedText>
          )}
        </View>
      </View>
      {isLive ? (
        <Row style={styles.audience}>
          {AUDIENCE_ART.map(person => (
            <Art
              key={person}
              name={person}
              size={Math.max(sizes.control, ASSESSOR_SIZE * sceneScale)}
            />
          ))}
        </Row>
      ) : (
        <Art
          name="film_projector"
          size={sizes.touchTarget}
          style={styles.projector}
        />
      )}
      <View style={styles.desk} />
    </RoomWall>
  );
}

const styles = StyleSheet.create({
  stage: { paddingTop: spacing.md },
  projection: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xs,
  },
  screen: {
    width: '80%',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.small,
    borderTopWidth: spacing.sm,
    borderColor: furniturePalette.boardFrame,
    backgroundColor: colors.white,
  },
  slide: { alignItems: 'center', gap: spacing.xs },
  faded: { opacity: 0.3 },
  audience: { justifyContent: 'space-evenly', marginBottom: -spacing.xs },
  projector: { alignSelf: 'center', marginBottom: -spacing.xs, zIndex: 1 },
  desk: {
    height: spacing.lg,
    borderTopWidth: spacing.xs,
    borderColor: furniturePalette.deskTop,
    backgroundColor: furniturePalette.deskEdge,
  },
});
