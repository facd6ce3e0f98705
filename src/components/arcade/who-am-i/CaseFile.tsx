import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getItemAt } from '../../../games/collections';
import {
  CLUE_KINDS,
  type ClueKind,
  type Mystery,
} from '../../../games/who-am-i/rules';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Card } from '../../common/Card';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';

const PORTRAIT_SIZE = 96;

interface CaseFileProps {
  mystery: Mystery;
  sectorName: string;
}

export function CaseFile({ mystery, sectorName }: CaseFileProps): ReactElement {
  const { t } = useTranslation('games');
  const { sceneScale, isShortScreen } = useSceneLayout();
  const { answer, dayMoment, clueCount, isSolved } = mystery;
  const clueValues: Record<ClueKind, string> = {
    subjects: answer.schoolSubjects.join(', '),
    pattern: answer.workPattern,
    moment: dayMoment,
    sector: sectorName,
  };
  useAnnouncement(clueValues[getItemAt(CLUE_KINDS, clueCount - 1)]);

  return (
    <Card isPaper style={styles.file}>
      <Art name="pushpin" size={spacing.xxl} style={styles.clip} />
      {!isShortScreen && (
        <PopIn key={String(isSolved)} style={styles.portrait}>
          <Art
            name={isSolved ? answer.art : 'bust_in_silhouette'}
            size={PORTRAIT_SIZE * sceneScale}
          />
        </PopIn>
      )}
      {CLUE_KINDS.map((kind, index) =>
        index < clueCount ? (
          <PopIn key={kind} initialScale={0.95}>
            <ThemedText
              variant={isShortScreen ? 'caption' : 'body'}
              color={colors.textOnAccent}
            >
              <ThemedText
                variant={isShortScreen ? 'captionStrong' : 'bodyStrong'}
                color={colors.errorOnPaper}
              >
                {t(`whoAmI.clues.${kind}`)}{' '}
              </ThemedText>
              {clueValues[kind]}
            </ThemedText>
          </PopIn>
        ) : (
          <View
            key={kind}
            style={[styles.redaction, { width: `${90 - index * 14}%` }]}
          />
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  file: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingVertical: spacing.md,
    borderRadius: radii.small,
  },
  clip: { position: 'absolute', top: -spacing.md, right: -spacing.sm },
  portrait: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.paperLine,
  },
  redaction: {
    height: spacing.lg,
    borderRadius: spacing.xs,
    backgroundColor: colors.textOnAccent,
  },
});
