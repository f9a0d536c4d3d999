/**
 * Runs in the page. Browsers have no system font scale, so this applies one to each text element,
 * limited by the `maxFontSizeMultiplier` and `allowFontScaling` props that a phone would honour.
 */
export function scaleText(fontScale) {
  function findScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
    for (let depth = 0; fiber && depth < 6; depth += 1, fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return Math.min(fontScale, props.maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const elements = [...document.querySelectorAll("[dir=auto]:not([data-scaled])")];
  const styles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  elements.forEach((element, index) => {
    const scale = findScale(element);
    element.dataset.scaled = "true";
    element.style.fontSize = `${styles[index].fontSize * scale}px`;
    if (styles[index].lineHeight)
      element.style.lineHeight = `${styles[index].lineHeight * scale}px`;
  });
}
