import {
  createContext,
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { getRevealOffset } from './getRevealOffset';

/** Tells the nearest `FormScrollView` which field has focus, or null for none. */
export const FocusedFieldContext = createContext<
  ((field: View | null) => void) | undefined
>(undefined);

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle'
> {
  ref?: Ref<ScrollView>;
}

/** Keeps the focused field in view while the keyboard is open. Its parent must shrink for the keyboard. */
export function FormScrollView({
  ref,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  const revealFocusedField = useCallback(() => {
    const scrollView = scrollViewRef.current;
    const container = Keyboard.isVisible() && scrollView?.getNativeScrollRef();
    if (!container) {
      return;
    }
    // measureLayout ignores the scroll offset, so `top` is relative to the content.
    focusedFieldRef.current?.measureLayout(
      container,
      (_left, top, _width, height) => {
        const offset = getRevealOffset({ top, height }, viewportRef.current);
        if (offset !== undefined) {
          scrollView?.scrollTo({ y: offset });
        }
      },
    );
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedField,
    );
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onContentSizeChange={revealFocusedField}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealFocusedField();
        }}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.top = nativeEvent.contentOffset.y;
        }}
      />
    </FocusedFieldContext>
  );
}
