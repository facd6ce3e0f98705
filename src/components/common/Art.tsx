import type { ReactElement } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { type ArtName, artSources } from '../../theme/art.generated';
import { sizes } from '../../theme/tokens';

const FALLBACK_ART: ArtName = 'sparkles';

/** A bundled image name, or a name from the catalogue that this build may not have. */
export type ArtReference = ArtName | (string & {});

interface ArtProps {
  name: ArtReference;
  size?: number;
  style?: StyleProp<ImageStyle>;
}

/** Draws a decorative image. A catalogue newer than the app gets sparkles for unknown names. */
export function Art({ name, size = sizes.art, style }: ArtProps): ReactElement {
  const source = artSources[name as ArtName] ?? artSources[FALLBACK_ART];
  return (
    <Image
      aria-hidden
      source={source}
      resizeMode="contain"
      fadeDuration={0}
      style={[{ width: size, height: size }, style]}
    />
  );
}
