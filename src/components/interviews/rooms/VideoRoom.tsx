import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { roomPalettes } from '../../../theme/interviewPalette';
import { colors, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Button } from '../../common/Button';
import { SpeechBubble } from '../../common/SpeechBubble';
import { ThemedText } from '../../common/ThemedText';
import { Screen } from '../../layout/Screen';
import { AnswerField } from '../AnswerField';
import { RoomFrame } from '../RoomFrame';
import type { RoomProps } from '../roomProps';
import { TimerRing } from '../TimerRing';
import { Viewfinder } from './Viewfinder';

type Phase = 'preparation' | 'take' | 'notes';

export function VideoRoom(props: RoomProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { format, prompt, draft } = props;
  // Saved notes mean that the take has already happened.
  const [phase, setPhase] = useState<Phase>(
    draft.readDraft() === '' ? 'preparation' : 'notes',
  );
  useAnnouncement(t(`video.${phase}.status`));

  if (phase === 'notes') {
    return (
      <RoomFrame {...props} isTimed={false}>
        <Art name={format.art} size={96} style={styles.clapperBoard} />
        <ThemedText variant="title" align="center">
          {t('video.notes.status')}
        </ThemedText>
        <SpeechBubble
          portrait={<Art name={format.interviewer.art} size={56} />}
          speakerName={format.interviewer.name}
          text={prompt.text}
        />
        <AnswerField
          {...props}
          label={t('video.notes.label')}
          placeholder={t('video.notes.placeholder')}
        />
      </RoomFrame>
    );
  }

  const isTake = phase === 'take';
  const advancePhase = () => setPhase(isTake ? 'notes' : 'take');
  return (
    <Screen
      leading="close"
      title={format.name}
      backdrop={roomPalettes.video.backdrop}
      footer={
        <Button
          label={t(`video.${phase}.action`)}
          variant={isTake ? 'danger' : 'primary'}
          onPress={advancePhase}
        />
      }
    >
      <View style={styles.question}>
        <ThemedText variant="heading" align="center">
          {prompt.text}
        </ThemedText>
        <ThemedText color={colors.textMuted} align="center">
          {isTake ? t('video.take.hint') : prompt.hint}
        </ThemedText>
      </View>
      <Viewfinder
        status={t(`video.${phase}.status`)}
        isLive={isTake}
        interviewerArt={format.interviewer.art}
      >
        <TimerRing
          key={phase}
          durationSeconds={
            isTake ? format.answerSeconds : format.preparationSeconds
          }
          color={isTake ? colors.error : colors.primary}
          onExpire={advancePhase}
        />
      </Viewfinder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs },
  clapperBoard: { alignSelf: 'center' },
});
