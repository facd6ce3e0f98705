// These functions run in the page, so each is self-contained.

/**
 * Imitates the phone's text size setting, which react-native-web lacks.
 * `useWindowDimensions().fontScale` stays 1.
 */
export function setFontScale(fontScale: number) {
  const STYLE_ID = 'font-scale';
  document.getElementById(STYLE_ID)?.remove();
  if (fontScale === 1) {
    return;
  }

  // react-native-web does not pass these two props to the DOM.
  function getMaxFontScale(element: Element) {
    const ownFiber = Object.entries(element).find(([name]) =>
      name.startsWith('__reactFiber'),
    )?.[1];
    for (let fiber = ownFiber; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) {
        return 1;
      }
      if (props?.maxFontSizeMultiplier) {
        return props.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  const elements = document.querySelectorAll<HTMLElement>(
    '#root [dir="auto"], [role="dialog"] [dir="auto"], span, input, textarea, select',
  );
  const style = document.createElement('style');
  style.id = STYLE_ID;
  // The server's pages are sized in rem.
  if (!document.getElementById('root')) {
    style.textContent = `html { font-size: ${fontScale * 100}%; }`;
    document.head.append(style);
    return;
  }
  elements.forEach((element, index) => {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    style.textContent += `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: ${lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`} !important;
    }`;
  });
  document.head.append(style);
}

/** Returns the visible text that is truncated, or wider than the window. */
export function findClippedText() {
  const TOLERANCE = 2;

  function isInHorizontalScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  function isClipped(element: HTMLElement) {
    const { left, right, top, bottom, width } = element.getBoundingClientRect();
    if (width <= 1 || bottom < 0 || top > innerHeight) {
      return false;
    }
    const isTruncated =
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth + TOLERANCE ||
        element.scrollHeight > element.clientHeight + 2 * TOLERANCE);
    const isOffScreen = left < -TOLERANCE || right > innerWidth + TOLERANCE;
    return isTruncated || (isOffScreen && !isInHorizontalScroller(element));
  }

  return [...document.querySelectorAll<HTMLElement>('div[dir="auto"], h1')]
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .filter(isClipped)
    .map(element => element.innerText.slice(0, 60));
}
