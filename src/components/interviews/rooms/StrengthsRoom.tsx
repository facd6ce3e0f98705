import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Chip } from '../../common/Chip';
import { Floating } from '../../common/Floating';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { AnswerField } from '../AnswerField';
import { RoomFrame } from '../RoomFrame';
import type { RoomProps } from '../roomProps';
import { RoomWall } from '../RoomWall';

const STARTER_IDS = ['preference', 'reason', 'example'] as const;

export function StrengthsRoom(props: RoomProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { format, prompt, onAddPhrase, onSwapPrompt } = props;

  return (
    <RoomFrame {...props}>
      <PopIn style={styles.deck}>
        <View style={styles.cardBehind} />
        <RoomWall formatId="strengths" style={styles.card}>
          <Floating>
            <Art name={format.art} size={64} />
          </Floating>
          <ThemedText variant="title" align="center">
            {prompt.text}
          </ThemedText>
          <ThemedText align="center">{prompt.hint}</ThemedText>
          <Chip
            label={t('strengths.swap')}
            trailingIcon={Shuffle}
            onPress={onSwapPrompt}
          />
        </RoomWall>
      </PopIn>
      <AnswerField {...props} label={t('strengths.label')} />
      <Row isWrapping>
        {STARTER_IDS.map(id => {
          const starter = t(`strengths.starters.${id}`);
          return (
            <Chip
              key={id}
              label={`${starter}…`}
              onPress={() => onAddPhrase(starter)}
            />
          );
        })}
      </Row>
    </RoomFrame>
  );
}

const styles = StyleSheet.create({
  deck: { margin: spacing.sm },
  cardBehind: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.dialog,
    backgroundColor: applyOpacity(colors.pink, 0.45),
    transform: [{ rotate: '3deg' }],
  },
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    transform: [{ rotate: '-1.5deg' }],
  },
});
