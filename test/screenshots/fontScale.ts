// A browser has no font scale, so this enlarges each text as a phone would, within that text's own limit.

/** Runs in the page. */
export function scaleFonts(scale) {
  function limitOf(node) {
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { adjustsFontSizeToFit, allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || adjustsFontSizeToFit) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  // Nested texts inherit their size.
  for (const node of document.querySelectorAll('[dir=auto]:not([data-scaled], [dir=auto] *)')) {
    const { fontSize, lineHeight } = getComputedStyle(node);
    const times = (length) => `${parseFloat(length) * Math.min(scale, limitOf(node))}px`;
    Object.assign(node.style, { fontSize: times(fontSize), lineHeight: times(lineHeight) });
    node.dataset.scaled = '';
  }
}
