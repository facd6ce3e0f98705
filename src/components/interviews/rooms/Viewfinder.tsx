import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProfile } from '../../../hooks/useProfile';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { PlayerAvatar } from '../../common/PlayerAvatar';
import { Tag } from '../../common/Tag';
import { RoomWall } from '../RoomWall';

const MIN_HEIGHT_FOR_AVATAR = 720;

interface ViewfinderProps {
  status: string;
  isLive: boolean;
  interviewerArt: string;
  children: ReactNode;
}

/** Imitates a video call with the player's avatar. It uses neither the camera nor the microphone. */
export function Viewfinder({
  status,
  isLive,
  interviewerArt,
  children,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { avatar } = useProfile();
  const { height } = useWindowDimensions();

  return (
    <RoomWall
      formatId="video"
      style={[styles.frame, isLive && styles.liveFrame]}
    >
      <Tag
        isSolid
        label={status}
        color={isLive ? colors.error : colors.primary}
        style={styles.status}
      />
      <View style={styles.interviewer}>
        <Art name={interviewerArt} size={sizes.art + 8} />
      </View>
      {height >= MIN_HEIGHT_FOR_AVATAR && (
        <PlayerAvatar avatar={avatar} size={168} />
      )}
      {children}
      <Tag label={t('video.privacy')} icon={CameraOff} color={colors.white} />
    </RoomWall>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 3,
    borderColor: colors.borderStrong,
  },
  liveFrame: { borderColor: colors.error },
  status: { alignSelf: 'flex-start' },
  interviewer: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    overflow: 'hidden',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.violet,
  },
});
