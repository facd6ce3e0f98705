import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InboxMessage } from '../../../api/generated/arcadeApi';
import { getItemAt } from '../../../games/collections';
import {
  createInboxState,
  deliverNextMessage,
  getArrivalIntervalMs,
  type HandledMessage,
  handleMessage,
  hasInboxOverflowed,
  INBOX_ACTIONS,
  INBOX_CAPACITY,
  type InboxAction,
  type InboxState,
  isInboxGameOver,
  MESSAGE_COUNT,
} from '../../../games/inbox-rush/rules';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFeedback } from '../../../hooks/useFeedback';
import { gamePalettes } from '../../../theme/arcadePalette';
import {
  colors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { ProgressBar } from '../../common/ProgressBar';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GameKey } from '../GameKey';
import { GameLayout } from '../GameLayout';
import { GameTimeout } from '../GameTimeout';
import type { GameProps } from '../gameTypes';
import { GradientPanel } from '../GradientPanel';
import { KeyRow } from '../KeyRow';
import { ScorePill } from '../ScorePill';
import { MessageRow } from './MessageRow';

const RELATED_CAREER_IDS = [
  'project-manager',
  'admin-assistant',
  'events-manager',
  'hotel-manager',
];
const ACTION_APPEARANCE: Record<
  InboxAction,
  { icon: LucideIcon; color: string }
> = {
  do: { icon: Zap, color: colors.primary },
  schedule: { icon: CalendarClock, color: colors.blue },
  delegate: { icon: Users, color: colors.green },
  bin: { icon: Trash, color: colors.error },
};

function describeHandling(
  t: TFunction<'games'>,
  { message, isCorrect, isOutOfPriority }: HandledMessage,
): string {
  if (!isCorrect) {
    return t('inboxRush.wrong', {
      action: t(`inboxRush.actions.${message.action}`),
      reason: message.reason,
    });
  }
  return isOutOfPriority
    ? t('inboxRush.outOfPriority')
    : t('inboxRush.right', { reason: message.reason });
}

export function InboxRushGame({
  content,
  seed,
  isRelaxed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const [state, setState] = useState(() =>
    createInboxState(content.inboxMessages, seed),
  );
  const [tappedMessage, setTappedMessage] = useState<InboxMessage | null>(null);
  const selectedMessage =
    state.inbox.find(message => message === tappedMessage) ??
    getItemAt(state.inbox, 0);
  const isNearlyFull = state.inbox.length >= INBOX_CAPACITY - 1;
  const latest = state.handled[state.handled.length - 1];
  const feedbackText = latest
    ? describeHandling(t, latest)
    : t('inboxRush.team');
  useAnnouncement(feedbackText);

  function applyState(nextState: InboxState): void {
    if (!isInboxGameOver(nextState)) {
      setState(nextState);
      return;
    }
    const mistakes = nextState.handled.filter(({ isCorrect }) => !isCorrect);
    onFinish({
      score: nextState.score,
      summary: t(
        hasInboxOverflowed(nextState)
          ? 'inboxRush.overflowed'
          : 'inboxRush.cleared',
        {
          correct: nextState.handled.length - mistakes.length,
          total: MESSAGE_COUNT,
        },
      ),
      lessons: [
        t('inboxRush.lesson'),
        ...mistakes.map(({ message }) => `“${message.text}” ${message.reason}`),
      ],
      careerIds: RELATED_CAREER_IDS,
    });
  }

  function submitAction(action: InboxAction): void {
    playFeedback(action === selectedMessage.action ? 'correct' : 'mistake');
    applyState(handleMessage(state, selectedMessage, action));
  }

  return (
    <GameLayout
      fraction={state.handled.length / MESSAGE_COUNT}
      status={<ScorePill score={state.score} />}
      footer={
        <>
          <ThemedText
            variant="captionStrong"
            color={latest?.isCorrect === false ? colors.error : colors.text}
            align="center"
            style={styles.feedback}
          >
            {feedbackText}
          </ThemedText>
          <KeyRow>
            {INBOX_ACTIONS.map(action => (
              <GameKey
                key={action}
                {...ACTION_APPEARANCE[action]}
                label={t(`inboxRush.actions.${action}`)}
                onPress={() => submitAction(action)}
              />
            ))}
          </KeyRow>
        </>
      }
    >
      {!isRelaxed && state.upcoming.length > 0 && (
        <GameTimeout
          key={state.upcoming.length}
          durationMs={getArrivalIntervalMs(state)}
          onElapsed={() => applyState(deliverNextMessage(state))}
        />
      )}
      <GradientPanel
        stops={gamePalettes['inbox-rush'].panel}
        style={styles.window}
      >
        <Row style={styles.titleBar}>
          <Art
            name={isNearlyFull ? 'fire' : 'inbox_tray'}
            size={sizes.artSmall}
          />
          <ThemedText variant="subheading">
            {t('inboxRush.inboxSize', {
              size: state.inbox.length,
              capacity: INBOX_CAPACITY,
            })}
          </ThemedText>
          <ProgressBar
            fraction={state.inbox.length / INBOX_CAPACITY}
            label={t('inboxRush.inboxSpace')}
            color={isNearlyFull ? colors.error : colors.primary}
            style={styles.capacity}
          />
        </Row>
        <View
          role="radiogroup"
          aria-label={t('inboxRush.messages')}
          style={styles.messages}
        >
          {state.inbox.map(message => (
            <MessageRow
              key={message.text}
              message={message}
              isSelected={message === selectedMessage}
              onPress={() => setTappedMessage(message)}
            />
          ))}
        </View>
        {Array.from(
          { length: INBOX_CAPACITY - state.inbox.length },
          (_, index) => (
            <View key={index} style={styles.freeSlot} />
          ),
        )}
      </GradientPanel>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  window: {
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  titleBar: { paddingHorizontal: spacing.xs },
  capacity: { flex: 1 },
  freeSlot: {
    flexGrow: 1,
    borderRadius: radii.control,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.glass,
  },
  messages: { gap: spacing.xs + 2 },
  feedback: { minHeight: 2 * typography.caption.lineHeight },
});
