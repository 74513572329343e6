import { deviceSettings } from './deviceSettings';

interface ReactFiber {
  memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
  return: ReactFiber | null;
}

/** react-native-web drops the font scaling props, so they are read from the element's React fiber. */
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as ReactFiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Stands in for the system font size, which react-native-web ignores. */
export function emulateTextScale(): void {
  // A filled animation overrides a style without touching what React has set.
  const overrides = new Map<HTMLElement, Animation>();

  function scaleNewElements(): void {
    const { textScale } = deviceSettings.getState();
    if (textScale === 1) return;
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      if (overrides.has(element)) continue;
      const scale = Math.min(textScale, getMaxScale(element));
      const scaleLength = (length: string) =>
        length === 'normal' ? length : `${parseFloat(length) * scale}px`;
      const { fontSize, lineHeight } = getComputedStyle(element);
      const keyframe = { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
      overrides.set(element, element.animate([keyframe], { fill: 'forwards' }));
    }
  }

  new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
  deviceSettings.subscribe((current, previous) => {
    if (current.textScale === previous.textScale) return;
    overrides.forEach(override => override.cancel());
    overrides.clear();
    scaleNewElements();
  });
}
