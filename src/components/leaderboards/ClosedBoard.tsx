import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Board, BoardStatus } from '../../api/generated/leaderboardsApi';
import { StateMessage } from '../feedback/StateMessage';

const REASONS = {
  unconfirmed: { art: 'hourglass_not_done', screen: 'JoinSchool' },
  noSchool: { art: 'school', screen: 'JoinSchool' },
  noRegion: { art: 'world_map', screen: 'Settings' },
} as const;

interface ClosedBoardProps {
  board: Board;
  status: BoardStatus;
}

export function ClosedBoard({ board, status }: ClosedBoardProps): ReactElement {
  const { t } = useTranslation('leaderboards');
  const navigation = useNavigation();
  const missingGroup = board === 'school' ? 'noSchool' : 'noRegion';
  const reason = status === 'unconfirmed' ? status : missingGroup;
  const { art, screen } = REASONS[reason];
  return (
    <StateMessage
      art={art}
      title={t(`closed.${reason}.title`)}
      message={t(`closed.${reason}.message`)}
      action={{
        label: t(`closed.${reason}.action`),
        onPress: () => navigation.navigate(screen),
      }}
    />
  );
}
