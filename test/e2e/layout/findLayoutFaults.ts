/** Runs in the page, so it refers to nothing outside its body. Returns one description per fault. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 64;
  const TOLERANCE = 1;
  const faults: string[] = [];
  const isExposed = (element: Element) => element.checkVisibility() && !element.closest('[inert]');
  const describeNode = (node: Node) =>
    JSON.stringify(((node as Element).ariaLabel ?? node.textContent ?? '').slice(0, 40));

  if (document.documentElement.scrollWidth > innerWidth) faults.push('Horizontal page scroll');

  const targetSelector = 'button, a, input, textarea, [role=button], [role=checkbox], [role=radio]';
  for (const target of [...document.querySelectorAll(targetSelector)].filter(isExposed)) {
    const { width, height, left, right } = target.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE - 0.01)
      faults.push(`Small target ${describeNode(target)}: ${width} x ${height}`);
    if (left < -TOLERANCE || right > innerWidth + TOLERANCE) faults.push(`Off-screen target ${describeNode(target)}`);
  }

  /** Follows the ancestors to the viewport. Below a vertical scroller, only horizontal overflow hides text. */
  function inspectAncestors(box: DOMRect, element: Element) {
    let scroller: Element | null = null;
    const isOutside = (bounds: DOMRect) =>
      box.left < bounds.left - TOLERANCE ||
      box.right > bounds.right + TOLERANCE ||
      (!scroller && (box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE));
    let isClipped = false;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, borderTopWidth } = getComputedStyle(ancestor);
      if (/auto|scroll/.test(overflowY)) scroller ??= ancestor;
      // Text that crosses a border is as wrong as text that is cut off.
      const isBoundary = overflowX !== 'visible' || borderTopWidth !== '0px';
      if (isBoundary && isOutside(ancestor.getBoundingClientRect())) isClipped = true;
    }
    return { scroller, isClipped: isClipped || isOutside(new DOMRect(0, 0, innerWidth, innerHeight)) };
  }

  const words: { node: Node; box: DOMRect; scroller: Element | null }[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!isExposed(node.parentElement!)) continue;
    for (const match of node.textContent!.matchAll(/\S+/g)) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      for (const { x, y, width, height } of range.getClientRects()) {
        // A font's box is higher than its glyphs.
        const box = new DOMRect(x, y + height * 0.15, width, height * 0.7);
        const { scroller, isClipped } = inspectAncestors(box, node.parentElement!);
        if (isClipped) faults.push(`Clipped text ${describeNode(node)}`);
        words.push({ node, box, scroller });
      }
    }
  }

  words.forEach((word, wordIndex) => {
    for (const other of words.slice(0, wordIndex)) {
      if (other.node === word.node || other.scroller !== word.scroller) continue;
      const sharedWidth = Math.min(word.box.right, other.box.right) - Math.max(word.box.left, other.box.left);
      const sharedHeight = Math.min(word.box.bottom, other.box.bottom) - Math.max(word.box.top, other.box.top);
      if (Math.min(sharedWidth, sharedHeight) > TOLERANCE) {
        faults.push(`Overlapping text ${describeNode(other.node)} and ${describeNode(word.node)}`);
      }
    }
  });
  return [...new Set(faults)];
}
