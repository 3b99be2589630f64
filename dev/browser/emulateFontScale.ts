import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '#root :is([dir="auto"], [dir="auto"] span, input, textarea)';

const SCALED_TEXT_CSS = `[data-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the two props that limit scaling, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTextElements(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  // Nested text inherits its size, so every size is read while nothing is scaled.
  elements.forEach((element) => element.removeAttribute('data-scaled'));
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const scaledLineHeight =
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--scaled-line-height', scaledLineHeight);
  }
  elements.forEach((element) => element.setAttribute('data-scaled', ''));
}

/** Enlarges text and nothing else, as a phone's text size setting does. Browsers have no such setting. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  document.head.appendChild(document.createElement('style')).textContent = SCALED_TEXT_CSS;
  new MutationObserver(() => scaleTextElements(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
