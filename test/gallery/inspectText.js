// Finds text that a narrow screen or a large text size has broken, below the fold too.

/** Runs in the page, so it refers to nothing outside itself. */
function findTextFaults() {
  const TOLERANCE_PX = 2;
  // A longer token, such as an e-mail address or an order number, may be wider than the screen.
  const WORD_PATTERN = /(?<![\w@.-])(₩?\d[\d,:]{0,10}\d원?|[A-Za-z]{2,13})(?![\w@-])/g;

  function listLineRects(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > TOLERANCE_PX);
  }

  function findAncestor(element, isMatch) {
    if (!element || isMatch(getComputedStyle(element))) return element;
    return findAncestor(element.parentElement, isMatch);
  }

  const isScroller = (style) => /auto|scroll/.test(style.overflow);
  const isClipping = (style) => style.overflow !== 'visible';
  const isFilled = (style) => style.backgroundColor !== 'rgba(0, 0, 0, 0)';
  const hasEllipsis = (style) =>
    style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';

  function listTexts() {
    const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      if (element.closest('[aria-hidden=true]') || findAncestor(element, hasEllipsis)) continue;
      const rects = listLineRects(node, 0, node.data.trimEnd().length);
      if (rects.length > 0)
        texts.push({ node, rects, scroller: findAncestor(element, isScroller) });
    }
    return texts;
  }

  function listBrokenWords({ node }) {
    return [...node.data.matchAll(WORD_PATTERN)]
      .filter(({ 0: word, index }) => listLineRects(node, index, index + word.length).length > 1)
      .map(([word]) => `broken word: "${word}"`);
  }

  function isCutOff({ node, rects }) {
    const clipper = findAncestor(node.parentElement, isClipping);
    if (!clipper || isScroller(getComputedStyle(clipper))) return false;
    const { bottom, top } = clipper.getBoundingClientRect();
    return rects.some(
      (rect) => rect.bottom > bottom + TOLERANCE_PX || rect.top < top - TOLERANCE_PX,
    );
  }

  function isOutsideItsCard({ node, rects }) {
    const card = findAncestor(node.parentElement, (style) => isFilled(style) || isScroller(style));
    if (!card || isScroller(getComputedStyle(card))) return false;
    return rects.some((rect) => rect.right > card.getBoundingClientRect().right + TOLERANCE_PX);
  }

  function areRectsOverlapping(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    // A line's trailing space may hang over its neighbour, by less than half the line's height.
    return width > first.height / 2 && height > TOLERANCE_PX;
  }

  function areTextsOverlapping(first, second) {
    return (
      first.scroller === second.scroller &&
      first.rects.some((rect) => second.rects.some((other) => areRectsOverlapping(rect, other)))
    );
  }

  const texts = listTexts();
  return [
    ...texts.flatMap(listBrokenWords),
    ...texts.filter(isCutOff).map(({ node }) => `cut off: "${node.data}"`),
    ...texts.filter(isOutsideItsCard).map(({ node }) => `outside its card: "${node.data}"`),
    ...texts.flatMap((text, index) =>
      texts
        .slice(index + 1)
        .filter((other) => areTextsOverlapping(text, other))
        .map((other) => `overlap: "${text.node.data}" and "${other.node.data}"`),
    ),
  ];
}

export function listTextFindings(page) {
  return page.evaluate(findTextFaults);
}
