import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ArcadeCareer } from '../../../api/generated/arcadeApi';
import {
  getSpelling,
  isWordFull,
  isWordSolved,
  type WordPuzzle,
} from '../../../games/jargon-buster/rules';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { gamePalettes, sceneColors } from '../../../theme/arcadePalette';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GradientPanel } from '../GradientPanel';

const ART_SIZE = 120;

interface ChalkboardProps {
  puzzle: WordPuzzle;
  career: ArcadeCareer;
}

export function Chalkboard({ puzzle, career }: ChalkboardProps): ReactElement {
  const { t } = useTranslation('games');
  const { sceneScale, isShortScreen } = useSceneLayout();
  const { panel, accent } = gamePalettes['jargon-buster'];
  const spelling = getSpelling(puzzle);
  const isWrong = isWordFull(puzzle) && !isWordSolved(puzzle);
  useAnnouncement(isWrong ? t('jargonBuster.wrong') : undefined);

  return (
    <GradientPanel stops={panel} style={styles.board}>
      <View style={styles.career}>
        <Art name={career.art} size={ART_SIZE * sceneScale} />
        <ThemedText variant="caption" align="center">
          {t('jargonBuster.job', { title: career.title })}
        </ThemedText>
      </View>
      <ThemedText
        variant={isShortScreen ? 'subheading' : 'heading'}
        align="center"
      >
        {puzzle.term.meaning}
      </ThemedText>
      <Row
        accessible
        role="img"
        aria-label={t('jargonBuster.spelling', {
          length: puzzle.answer.length,
          letters: [...spelling].join(' '),
        })}
        gap={spacing.xs}
        style={styles.word}
      >
        {[...puzzle.answer].map((_, index) => (
          <View
            key={index}
            style={[
              styles.slot,
              index === spelling.length && { borderColor: accent },
            ]}
          >
            {index < spelling.length && (
              <PopIn initialScale={1.6}>
                <ThemedText
                  variant="title"
                  color={isWordSolved(puzzle) ? colors.success : accent}
                  maxFontSizeMultiplier={1}
                >
                  {spelling[index]}
                </ThemedText>
              </PopIn>
            )}
          </View>
        ))}
      </Row>
      <ThemedText variant="caption" align="center">
        {isWrong
          ? t('jargonBuster.wrong')
          : t('jargonBuster.letterCount', { length: puzzle.answer.length })}
      </ThemedText>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  board: {
    justifyContent: 'space-evenly',
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: spacing.sm,
    borderColor: sceneColors.woodEdge,
  },
  career: { alignItems: 'center' },
  word: { alignSelf: 'stretch', justifyContent: 'center' },
  slot: {
    flex: 1,
    maxWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: applyOpacity(colors.white, 0.6),
  },
});
