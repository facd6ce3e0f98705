import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RobotLevel } from '../../../api/generated/arcadeApi';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { gamePalettes } from '../../../theme/arcadePalette';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { StatPill } from '../../common/StatPill';
import { ThemedText } from '../../common/ThemedText';
import { Grid } from '../../layout/Grid';
import { GameKey } from '../GameKey';
import { GameLayout } from '../GameLayout';

interface LevelPickerProps {
  levels: RobotLevel[];
  solvedCount: number;
  onSelect: (levelIndex: number) => void;
}

export function LevelPicker({
  levels,
  solvedCount,
  onSelect,
}: LevelPickerProps): ReactElement {
  const { t } = useTranslation('games');
  const { sceneScale } = useSceneLayout();
  return (
    <GameLayout
      fraction={solvedCount / levels.length}
      status={
        <StatPill
          art="package"
          text={`${solvedCount} / ${levels.length}`}
          accessibilityLabel={t('robotRoute.levelsSolved', {
            solved: solvedCount,
            total: levels.length,
          })}
        />
      }
    >
      <ThemedText role="heading" variant="heading">
        {t('robotRoute.chooseLevel')}
      </ThemedText>
      <Grid columnCount={3}>
        {levels.map((level, index) => {
          const isNext = index === solvedCount;
          const openArt = isNext ? 'robot' : 'check_mark_button';
          return (
            <GameKey
              key={level.name}
              label={t('robotRoute.level', { number: index + 1 })}
              color={
                isNext ? colors.primary : gamePalettes['robot-route'].accent
              }
              isDisabled={index > solvedCount}
              onPress={() => onSelect(index)}
            >
              <Art
                name={index > solvedCount ? 'locked' : openArt}
                size={sizes.control * (0.25 + sceneScale)}
                style={{ marginVertical: spacing.md * sceneScale }}
              />
            </GameKey>
          );
        })}
      </Grid>
    </GameLayout>
  );
}
