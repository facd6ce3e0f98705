import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StudioOption } from '../../api/generated/avatarsApi';
import type { Avatar } from '../../api/generated/profileApi';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Floating } from '../common/Floating';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { Tag } from '../common/Tag';
import { applyOption } from './studioTabs';

const HEIGHT_FRACTION = 0.19;

interface StudioPreviewProps {
  avatar: Avatar;
  /** A locked option to show on `avatar`. */
  lockedOption: StudioOption | undefined;
}

export function StudioPreview({
  avatar,
  lockedOption,
}: StudioPreviewProps): ReactElement {
  const { t } = useTranslation('dorm');
  const size = useWindowDimensions().height * HEIGHT_FRACTION;
  const caption =
    lockedOption && t('avatar.tryingOn', { name: lockedOption.name });
  useAnnouncement(caption);

  return (
    <View style={styles.preview}>
      <View style={styles.halo}>
        <View style={styles.frame}>
          <PlayerAvatar
            avatar={lockedOption ? applyOption(avatar, lockedOption) : avatar}
            size={size}
          />
        </View>
        <Floating style={styles.sparkles}>
          <Art name="sparkles" size={sizes.touchTarget} />
        </Floating>
      </View>
      {caption && (
        <Tag isSolid icon={Lock} label={caption} style={styles.caption} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
  halo: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  frame: {
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    borderColor: colors.white,
  },
  sparkles: { position: 'absolute', top: 0, right: -spacing.xl },
  caption: { position: 'absolute', bottom: 0 },
});
