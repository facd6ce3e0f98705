import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { ThemedText } from '../common/ThemedText';

interface LiveTextProps extends ComponentProps<typeof ThemedText> {
  children: string;
}

/** Text that screen readers speak when it changes. `Text` ignores `aria-live`, and iOS has no live regions. */
export function LiveText(textProps: LiveTextProps): ReactElement {
  const text = textProps.children;
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (Platform.OS === 'ios' && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
    previousTextRef.current = text;
  }, [text]);

  return <ThemedText {...textProps} accessibilityLiveRegion="polite" />;
}
