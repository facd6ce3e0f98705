import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameEntry, GameId } from '../../games/gameCatalogue';
import type { ArtName } from '../../theme/art.generated';
import { colors, radii } from '../../theme/tokens';
import { Art } from '../common/Art';

const SIDE_ART: Record<GameId, [ArtName, ArtName]> = {
  'higher-or-lower': ['coin', 'money_bag'],
  'salary-or-bluff': ['microphone', 'glowing_star'],
  'sixty-second-ceo': ['running_shoe', 'chart_increasing'],
  'survival-simulator': ['credit_card', 'steaming_bowl'],
  'who-am-i': ['white_question_mark', 'light_bulb'],
  'sector-sort': ['cloud', 'package'],
  'route-builder': ['books', 'triangular_flag'],
  'tool-match': ['carpentry_saw', 'artist_palette'],
  'cv-doctor': ['page_facing_up', 'adhesive_bandage'],
  'inbox-rush': ['bell', 'calendar'],
  'scam-spotter': ['mobile_phone', 'warning'],
  'jargon-buster': ['speech_balloon', 'pencil'],
  'robot-route': ['package', 'battery'],
  'market-stall': ['sun', 'umbrella_with_rain_drops'],
};

interface GamePictureProps {
  game: GameEntry;
  /** The size of the main image. The whole picture is 1.8 times as wide. */
  size: number;
}

export function GamePicture({ game, size }: GamePictureProps): ReactElement {
  const [leftArt, rightArt] = SIDE_ART[game.id];
  return (
    <View style={[styles.picture, { width: size * 1.8, height: size * 1.3 }]}>
      <View style={[styles.halo, { width: size * 1.3, height: size * 1.3 }]} />
      <Art name={game.art} size={size} />
      <Art name={leftArt} size={size * 0.46} style={styles.leftArt} />
      <Art name={rightArt} size={size * 0.46} style={styles.rightArt} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  leftArt: {
    position: 'absolute',
    left: 0,
    bottom: '6%',
    transform: [{ rotate: '-12deg' }],
  },
  rightArt: {
    position: 'absolute',
    right: 0,
    top: '4%',
    transform: [{ rotate: '12deg' }],
  },
});
