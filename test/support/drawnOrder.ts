/** The visible characters of an element as they are drawn: line by line, from left to right. */
export const drawnOrder = (locator) =>
  locator.evaluate((element) => {
    const drawn = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: character, index } of node.data.matchAll(/[^\s\p{Cf}\p{Co}]/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + character.length);
        const { left, top } = range.getBoundingClientRect();
        drawn.push({ character, left, top });
      }
    }
    drawn.sort((one, other) => one.top - other.top || one.left - other.left);
    return drawn.map(({ character }) => character).join('');
  });
