/**
 * A browser has no system font scale. This page script scales each Text and TextInput as a phone
 * would, reading `maxFontSizeMultiplier` and `allowFontScaling` from the element's React props.
 */
export function buildFontScaleScript(fontScale: number): string {
  return `new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey]?.return;
      let scale = ${fontScale};
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const props = fiber.memoizedProps ?? {};
        scale = Math.min(scale, props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? scale));
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = '';
      for (const span of element.querySelectorAll('span')) span.style.fontSize = span.style.lineHeight = 'inherit';
      element.style.setProperty('font-size', parseFloat(fontSize) * scale + 'px');
      if (lineHeight !== 'normal') element.style.setProperty('line-height', parseFloat(lineHeight) * scale + 'px');
    }
  }).observe(document, { childList: true, subtree: true });`;
}
