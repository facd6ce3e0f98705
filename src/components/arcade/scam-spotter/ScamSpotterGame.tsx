import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JobOffer } from '../../../api/generated/arcadeApi';
import { toggleItem } from '../../../games/collections';
import {
  calculateOfferPoints,
  createOffers,
  isScam,
  LOOKUP_COUNT,
} from '../../../games/scam-spotter/rules';
import { useRounds } from '../../../hooks/arcade/useRounds';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { useFeedback } from '../../../hooks/useFeedback';
import { gamePalettes } from '../../../theme/arcadePalette';
import type { ArtName } from '../../../theme/art.generated';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { sumNumbers } from '../../../utils/arithmetic';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { Tag } from '../../common/Tag';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GameKey } from '../GameKey';
import { GameLayout } from '../GameLayout';
import type { GameProps } from '../gameTypes';
import { GradientPanel } from '../GradientPanel';
import { KeyRow } from '../KeyRow';
import { RoundVerdict } from '../RoundVerdict';
import { ScorePill } from '../ScorePill';
import { OfferBubble } from './OfferBubble';

const RELATED_CAREER_IDS = [
  'cyber-security-analyst',
  'digital-forensics-analyst',
  'detective',
  'recruitment-consultant',
];
const CHANNEL_ART: Record<JobOffer['channel'], ArtName> = {
  text: 'speech_balloon',
  email: 'e_mail',
  social: 'mobile_phone',
  advert: 'newspaper',
};

interface Inspection {
  offer: JobOffer;
  flaggedIndexes: number[];
  isLookedUp: boolean;
  /** Null until the verdict. */
  points: number | null;
}

export function ScamSpotterGame({
  content,
  seed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const { round, rounds, roundIndex, fraction, updateRound, advanceRound } =
    useRounds<Inspection>(
      () =>
        createOffers(content.jobOffers, seed).map(offer => ({
          offer,
          flaggedIndexes: [],
          isLookedUp: false,
          points: null,
        })),
      finishGame,
    );
  const { offer, flaggedIndexes, isLookedUp, points } = round;
  const { isShortScreen } = useSceneLayout();
  const unmaskedArt = isScam(offer) ? 'supervillain' : 'handshake';
  const portraitArt = points === null ? 'face_with_monocle' : unmaskedArt;
  const score = sumNumbers(rounds.map(inspection => inspection.points ?? 0));
  const remainingLookupCount =
    LOOKUP_COUNT - rounds.filter(inspection => inspection.isLookedUp).length;

  function submitVerdict(isReportedAsScam: boolean): void {
    playFeedback(isReportedAsScam === isScam(offer) ? 'correct' : 'mistake');
    updateRound({
      ...round,
      points: calculateOfferPoints(offer, flaggedIndexes, isReportedAsScam),
    });
  }

  function finishGame(): void {
    onFinish({
      score,
      summary: t('scamSpotter.summary', {
        correct: rounds.filter(inspection => inspection.points).length,
        total: rounds.length,
      }),
      lessons: [
        t('scamSpotter.lessonSigns'),
        t('scamSpotter.lessonCheck'),
        t('scamSpotter.lessonHelp'),
      ],
      careerIds: RELATED_CAREER_IDS,
    });
  }

  return (
    <GameLayout
      key={roundIndex}
      fraction={fraction}
      status={<ScorePill score={score} />}
      footer={
        points === null ? (
          <KeyRow>
            <GameKey
              icon={Search}
              color={colors.lilac}
              label={t('scamSpotter.lookUp', {
                remaining: remainingLookupCount,
              })}
              isDisabled={isLookedUp || remainingLookupCount === 0}
              onPress={() => updateRound({ ...round, isLookedUp: true })}
            />
            <GameKey
              icon={ShieldCheck}
              color={colors.success}
              label={t('scamSpotter.genuine')}
              onPress={() => submitVerdict(false)}
            />
            <GameKey
              icon={Flag}
              color={colors.error}
              label={t('scamSpotter.scam')}
              onPress={() => submitVerdict(true)}
            />
          </KeyRow>
        ) : (
          <RoundVerdict
            isSuccess={points > 0}
            message={t(
              isScam(offer) ? 'scamSpotter.wasScam' : 'scamSpotter.wasGenuine',
              { points },
            )}
            onContinue={advanceRound}
          />
        )
      }
    >
      <GradientPanel
        stops={gamePalettes['scam-spotter'].panel}
        style={styles.phone}
      >
        <Row style={styles.sender}>
          <Art name={CHANNEL_ART[offer.channel]} size={sizes.touchTarget} />
          <View style={styles.senderText}>
            <ThemedText role="heading" variant="subheading">
              {offer.sender}
            </ThemedText>
            <ThemedText variant="caption">
              {t(`scamSpotter.channels.${offer.channel}`)}
            </ThemedText>
          </View>
        </Row>
        <View style={styles.thread}>
          {!isShortScreen && (
            <PopIn key={portraitArt} initialScale={0.5} style={styles.portrait}>
              <Art name={portraitArt} size={sizes.artLarge} />
            </PopIn>
          )}
          {(isLookedUp || points !== null) && (
            <PopIn>
              <Tag icon={Search} label={offer.lookupResult} isSolid />
            </PopIn>
          )}
          {offer.parts.map((part, index) => (
            <PopIn key={part.text} delayMs={index * 120} initialScale={0.9}>
              <OfferBubble
                part={part}
                isFlagged={flaggedIndexes.includes(index)}
                isRevealed={points !== null}
                onPress={() =>
                  updateRound({
                    ...round,
                    flaggedIndexes: toggleItem(flaggedIndexes, index),
                  })
                }
              />
            </PopIn>
          ))}
          {points === null && (
            <ThemedText variant="caption" align="center">
              {t('scamSpotter.prompt')}
            </ThemedText>
          )}
        </View>
      </GradientPanel>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  phone: {
    alignItems: 'stretch',
    padding: 0,
    borderWidth: spacing.xs,
    borderColor: colors.borderStrong,
  },
  sender: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.shade,
  },
  senderText: { flex: 1 },
  portrait: { alignSelf: 'center' },
  thread: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
