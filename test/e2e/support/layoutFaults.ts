import type { Locator } from '@playwright/test';

/** Text that leaves its box or the window, breaks inside a word, or lies on other text. */
export function layoutFaults(app: Locator): Promise<string[]> {
  return app.evaluate((root) => {
    const faults: string[] = [];
    const placed: { word: string; box: DOMRect; node: Node; scroller: Element }[] = [];
    const ancestorsOf = (element: Element): Element[] =>
      element === root ? [root] : [element, ...ancestorsOf(element.parentElement!)];

    const hasEdges = (style: CSSStyleDeclaration) =>
      style.overflowX !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';

    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      const parent = node.parentElement!;
      if (parent.closest('[aria-hidden=true], [role=status]') || !parent.checkVisibility()) {
        continue;
      }
      const ancestors = ancestorsOf(parent);
      const scroller =
        ancestors.find((element) => getComputedStyle(element).overflowY === 'auto') ?? root;
      const frames = ancestors
        .filter(
          (element) =>
            [parent, root].includes(element as HTMLElement) || hasEdges(getComputedStyle(element)),
        )
        .map((element) => element.getBoundingClientRect())
        .filter(({ width }) => width > 0);

      // An address has no spaces, and may break anywhere.
      for (const { 0: word, index } of node.textContent!.matchAll(/\S*@\S*|[^\s\u200b/–-]+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const box = range.getBoundingClientRect();
        if (range.getClientRects().length > 1 && !word.includes('@')) {
          faults.push(`broken: ${word}`);
        }
        if (frames.some(({ left, right }) => box.left < left - 1 || box.right > right + 1)) {
          faults.push(`cut: ${word}`);
        }
        const under = placed.find(
          (other) =>
            other.node !== node &&
            other.scroller === scroller &&
            Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left) > 1 &&
            Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top) > 3,
        );
        if (under) faults.push(`overlap: ${word} on ${under.word}`);
        placed.push({ word, box, node, scroller });
      }
    }

    for (const control of root.querySelectorAll(
      '[role=button], [role=radio], [role=tab], [role=checkbox]',
    )) {
      const { width, height } = control.getBoundingClientRect();
      if (width > 0 && Math.min(width, height) < 43.5) faults.push(`small: ${control.textContent}`);
    }
    return faults;
  });
}
