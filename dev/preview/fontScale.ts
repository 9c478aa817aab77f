/** Stands in for the phone's text size setting, which react-native-web does not implement. */
import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], input, textarea';

interface Fiber {
  memoizedProps: TextProps | null;
  stateNode: unknown;
  return: Fiber | null;
}

const styleElement = document.head.appendChild(document.createElement('style'));
let currentScale = 1;

// This listener is the first one, so useWindowDimensions receives the changed value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentScale;
});

/** Reads the limit from the components that rendered `element`, because the DOM does not get it. */
function getMaxScale(element: Element): number {
  const [, elementFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))!;
  let fiber: Fiber | null = elementFiber.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    const maxScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
    if (maxScale) {
      return maxScale;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function buildScaleRule(element: HTMLElement, index: number): string {
  const scale = Math.min(currentScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.dataset.textIndex = String(index);
  return `[data-text-index="${index}"] {
    font-size: calc(${fontSize} * ${scale}) !important;
    line-height: calc(${lineHeight} * ${scale}) !important;
  }`;
}

function waitForFrame(): Promise<unknown> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Scales the text that is on the page now. Text that is mounted later keeps its normal size. */
export async function setFontScale(scale: number): Promise<void> {
  currentScale = scale;
  styleElement.textContent = '';
  window.visualViewport!.dispatchEvent(new Event('resize'));
  if (scale !== 1) {
    await waitForFrame();
    const elements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
    styleElement.textContent = elements.map(buildScaleRule).join('\n');
  }
}
