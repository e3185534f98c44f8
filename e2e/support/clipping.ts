/** Runs in the page. Returns the texts that are cut off, stick out of their control or off the screen. */
export function findClippedTexts() {
  const SLACK = 1.5;
  const clipped = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const owner = node.parentElement;
    if (
      !node.textContent.trim() ||
      !owner.checkVisibility() ||
      owner.closest('script, noscript, style, textarea')
    )
      continue;
    // Word by word, since a space at the end of a line hangs outside it.
    const words = [...node.textContent.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getBoundingClientRect();
    });
    const text = {
      left: Math.min(...words.map(({ left }) => left)),
      right: Math.max(...words.map(({ right }) => right)),
      top: words[0].top,
      bottom: words.at(-1).bottom,
    };

    let scrollsDown = false;
    for (let box = owner; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === 'auto' || overflowX === 'scroll') break;
      scrollsDown ||= overflowY === 'auto' || overflowY === 'scroll';
      if (overflowX === 'visible' && !box.matches('[role=button], [role=radio], [role=tab]')) continue;
      const edge = box.getBoundingClientRect();
      // A line's box is taller than its letters, so only its middle has to be inside.
      const inset = parseFloat(getComputedStyle(owner).fontSize) / 4;
      const sideways = text.left < edge.left - SLACK || text.right > edge.right + SLACK;
      const upright = !scrollsDown && (text.top + inset < edge.top || text.bottom - inset > edge.bottom);
      if (!sideways && !upright) continue;
      clipped.push(node.textContent.slice(0, 60));
      break;
    }
  }
  return clipped;
}

/** Runs in the page. Scales every text as a phone’s setting would. Tab labels keep their size there too. */
export function scaleTexts(factor) {
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')].filter(
    (element) => !element.closest('[data-testid^="tab-"]'),
  );
  for (const text of texts) text.style.removeProperty('font-size');
  const sizes = texts.map((text) => parseFloat(getComputedStyle(text).fontSize));
  if (factor !== 1)
    texts.forEach((text, index) => text.style.setProperty('font-size', `${sizes[index] * factor}px`));
}
