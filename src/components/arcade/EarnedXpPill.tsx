import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArcadeProgress } from '../../api/generated/arcadeApi';
import { useQueuedWrites } from '../../hooks/useWrite';
import { recordArcadePlayWrite } from '../../store/writes/arcadeWrites';
import { StatPill } from '../common/StatPill';

interface EarnedXpPillProps {
  gameId: string;
  score: number;
  progress: ArcadeProgress | undefined;
}

/** Shows the XP that the server paid for a play, or that the play is still queued. */
export function EarnedXpPill({
  gameId,
  score,
  progress,
}: EarnedXpPillProps): ReactElement | null {
  const { t } = useTranslation('arcade');
  const isQueued = useQueuedWrites(recordArcadePlayWrite).length > 0;
  const latestPlay = progress?.latestPlay;

  if (isQueued) {
    return <StatPill art="hourglass_not_done" text={t('xpPending')} />;
  }
  if (latestPlay?.gameId !== gameId || latestPlay.score !== score) {
    return null;
  }
  return (
    <StatPill
      art="high_voltage"
      text={
        latestPlay.xp > 0 ? t('xpEarned', { xp: latestPlay.xp }) : t('xpCapped')
      }
    />
  );
}
