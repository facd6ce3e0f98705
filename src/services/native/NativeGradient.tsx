import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../types';

export function NativeGradient(props: GradientProps) {
  return <LinearGradient {...props} />;
}
