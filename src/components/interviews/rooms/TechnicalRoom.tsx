import { AnswerSteps } from './AnswerSteps';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { furniturePalette } from '../../../theme/interviewPalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Tag } from '../../common/Tag';
import { ThemedText } from '../../common/ThemedText';
import { RoomFrame } from '../RoomFrame';
import type { RoomProps } from '../roomProps';

export function TechnicalRoom(props: RoomProps): ReactElement {
  const { format, prompt, draft, maxLength } = props;
  const sector = format.sectors.find(({ id }) => id === prompt.sectorId);

  return (
    <RoomFrame {...props}>
      <View style={styles.board}>
        {sector && (
          <Tag
            isSolid
            label={sector.name}
            art={sector.art}
            color={colors.orange}
            style={styles.sector}
          />
        )}
        <ThemedText variant="heading" color={colors.textOnAccent}>
          {prompt.text}
        </ThemedText>
        <ThemedText
          variant="caption"
          color={colors.textMutedOnPaper}
          style={styles.hint}
        >
          {prompt.hint}
        </ThemedText>
        <Art
          name={format.interviewer.art}
          size={72}
          style={styles.interviewer}
        />
      </View>
      <AnswerSteps draft={draft} maxLength={maxLength} />
    </RoomFrame>
  );
}

const styles = StyleSheet.create({
  board: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.small,
    borderWidth: 5,
    borderBottomWidth: spacing.md,
    borderColor: furniturePalette.boardFrame,
    backgroundColor: colors.white,
  },
  sector: { alignSelf: 'flex-start' },
  hint: { minHeight: sizes.art, paddingRight: 72 },
  interviewer: { position: 'absolute', right: spacing.sm, bottom: -spacing.xs },
});
