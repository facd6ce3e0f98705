import * as avataaars from '@dicebear/avataaars';
import { createAvatar } from '@dicebear/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Avatar } from '../../api/generated/profileApi';
import { colors, radii } from '../../theme/tokens';
import { Art } from './Art';

/** Every option is set explicitly, because DiceBear picks an unset one at random. */
function buildAvatarXml(avatar: Avatar): string {
  const options = {
    skinColor: [avatar.skinColor],
    top: [avatar.top],
    hairColor: [avatar.hairColor],
    hatColor: [avatar.hatColor],
    clothing: [avatar.clothing],
    clothesColor: [avatar.clothesColor],
    clothingGraphic: ['diamond'],
    eyes: [avatar.eyes],
    eyebrows: [avatar.eyebrows],
    mouth: [avatar.mouth],
    accessories: avatar.accessories ? [avatar.accessories] : [],
    accessoriesColor: ['262e33'],
    accessoriesProbability: 100,
    facialHair: avatar.facialHair ? [avatar.facialHair] : [],
    facialHairColor: [avatar.hairColor],
    facialHairProbability: 100,
  } as avataaars.Options;
  return createAvatar(avataaars, { ...options, randomizeIds: true }).toString();
}

interface PlayerAvatarProps {
  avatar: Avatar | null | undefined;
  size?: number;
}

export function PlayerAvatar({
  avatar,
  size = 44,
}: PlayerAvatarProps): ReactElement {
  const xml = useMemo(() => avatar && buildAvatarXml(avatar), [avatar]);
  const backgroundColor = avatar ? `#${avatar.backgroundColor}` : colors.violet;
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor }]}
    >
      {xml ? (
        <SvgXml xml={xml} width={size} height={size} />
      ) : (
        <Art name="bust_in_silhouette" size={size * 0.8} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.pill,
  },
});
