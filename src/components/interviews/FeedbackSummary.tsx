import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  InterviewAttemptDetail,
  Interviewer,
} from '../../api/generated/interviewsApi';
import { colors, spacing } from '../../theme/tokens';
import { ScoreRing } from '../charts/ScoreRing';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { SpeechBubble } from '../common/SpeechBubble';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { SELF_RATINGS } from './SelfRatingSheet';

interface FeedbackSummaryProps {
  attempt: InterviewAttemptDetail;
  interviewer: Interviewer;
}

export function FeedbackSummary({
  attempt: { feedback, selfRating },
  interviewer,
}: FeedbackSummaryProps): ReactElement {
  const { t } = useTranslation('interviews');
  const feeling = SELF_RATINGS[selfRating - 1];
  const isUnderconfident = feedback.verdict === 'strong' && selfRating <= 2;
  const verdict = t(`feedback.verdicts.${feedback.verdict}`);
  useAnnouncement(`${verdict}. ${feedback.summary}`);

  return (
    <>
      <Row gap={spacing.lg}>
        <PopIn>
          {feedback.verdict === 'unrated' ? (
            <Art name="thinking_face" size={96} />
          ) : (
            <ScoreRing isLarge score={feedback.score} />
          )}
        </PopIn>
        <View style={styles.verdict}>
          <ThemedText variant="title">{verdict}</ThemedText>
          <Tag
            art={feeling.art}
            color={colors.white}
            label={t('feedback.selfRating', {
              level: t(`selfRating.levels.${feeling.id}`),
            })}
          />
        </View>
      </Row>
      <SpeechBubble
        portrait={<Art name={interviewer.art} size={56} />}
        speakerName={interviewer.name}
        text={
          isUnderconfident
            ? t('feedback.underconfident', { summary: feedback.summary })
            : feedback.summary
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
