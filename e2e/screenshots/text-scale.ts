import type { Page } from '@playwright/test';

/**
 * Scales the text on the page as a phone's text size setting does, and returns a function that
 * restores it. react-native-web ignores the props that limit the scale, so this reads them from
 * React's tree.
 */
export async function scaleText(page: Page, textScale: number) {
  const originalsHandle = await page.evaluateHandle((scale) => {
    const originals = [
      ...document.querySelectorAll<HTMLElement>('[dir], span, input, textarea'),
    ].map((element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      let fiber = fiberKey && Reflect.get(element, fiberKey);
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
        fiber = fiber.return;
      }
      const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber?.memoizedProps ?? {};
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        inlineStyle: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
        multiplier: allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1,
      };
    });

    for (const { element, fontSize, lineHeight, multiplier } of originals) {
      element.style.fontSize = `${fontSize * multiplier}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
    }
    return originals;
  }, textScale);

  return () =>
    originalsHandle.evaluate((originals) => {
      for (const { element, inlineStyle } of originals) Object.assign(element.style, inlineStyle);
    });
}
