import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** Stretches SVG `children`, drawn on a 100 by 100 grid, over the parent. */
export function SceneBackdrop({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  );
}
