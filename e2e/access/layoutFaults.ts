// These run in the page, so each holds all that it needs.

/** Text that is cut off, spills, overlaps, or breaks inside a word or a sum of money. */
export function textFaults(view: Element) {
  const SLACK = 1.5;
  /** A longer word, such as an address, may be wider than the screen. */
  const LONGEST_WORD = 12;
  const faults = new Set<string>();
  const lines: { box: DOMRect; text: Element; scroller?: Element }[] = [];
  const quote = (text: Element) => `“${text.textContent!.slice(0, 40)}”`;

  const boxesOf = (node: Node, from: number, to: number) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(box => box.width > 0);
  };

  const nodes = document.createTreeWalker(view, NodeFilter.SHOW_TEXT);
  while (nodes.nextNode()) {
    const node = nodes.currentNode;
    const text = node.parentElement!.closest('[dir]:not(textarea)');
    if (!text?.checkVisibility() || text.closest('[aria-hidden=true]:has([tabindex])')) continue;
    // An excerpt of the user's own writing opens in full at a tap.
    const { webkitLineClamp, textOverflow } = getComputedStyle(text);
    if (webkitLineClamp !== 'none' && text.closest('button')) continue;
    // A picture's caption may be shortened, as the picture is also given in words.
    if (textOverflow === 'ellipsis' && text.closest('[role=img]')) continue;

    const frames: { box: DOMRect; holdsHeight: boolean }[] = [];
    let scroller: Element | undefined;
    for (let frame: Element | null = text; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(frame);
      if (overflowY === 'auto') scroller ??= frame;
      if (overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)')
        frames.push({ box: frame.getBoundingClientRect(), holdsHeight: !scroller });
    }

    const pieces = /[−+-]?\$[\d,.]*\d|@\S+|[\p{L}\d]+([:,./’]\w+)*|\S/gu;
    for (const { 0: word, index } of node.textContent!.matchAll(pieces)) {
      const boxes = boxesOf(node, index, index + word.length);
      const isBroken = boxes.some(box => box.top !== boxes[0].top);
      if (isBroken && (word.includes('$') || word.length <= LONGEST_WORD))
        faults.add(`“${word}” breaks across lines in ${quote(text)}`);
      for (const box of boxes) {
        // Letters fill about the middle half of their font's height.
        const ink = new DOMRect(box.x, box.y + box.height / 4, box.width, box.height / 2);
        const isOutside = frames.some(
          ({ box: frame, holdsHeight }) =>
            Math.max(frame.left - ink.left, ink.right - frame.right) > SLACK ||
            (holdsHeight && Math.max(frame.top - ink.top, ink.bottom - frame.bottom) > SLACK),
        );
        if (isOutside) faults.add(`${quote(text)} is cut off or runs out of its box`);
        lines.push({ box: ink, text, scroller });
      }
    }
  }

  lines.sort((one, other) => one.box.top - other.box.top);
  lines.forEach((one, index) => {
    for (let next = index + 1; lines[next]?.box.top < one.box.bottom; next++) {
      const { box, text, scroller } = lines[next];
      const shared = Math.min(one.box.right, box.right) - Math.max(one.box.left, box.left);
      if (text !== one.text && scroller === one.scroller && shared > SLACK)
        faults.add(`${quote(one.text)} overlaps ${quote(text)}`);
    }
  });
  return [...faults];
}

/** Controls that no scrolling brings under a finger, and pages squeezed by what is pinned. */
export function reachFaults(view: Element) {
  const controls = view.querySelectorAll('button, input, textarea, [role][tabindex]');
  const scrolled = [...view.querySelectorAll('*')].map(part => [part, part.scrollTop] as const);
  const faults = [...controls]
    .filter(control => control.checkVisibility())
    .filter(control => !control.closest('[aria-hidden=true], [aria-disabled=true]'))
    .filter(control => {
      const { left, right } = control.getBoundingClientRect();
      control.scrollIntoView({ block: 'center' });
      const { x, y, width, height } = control.getBoundingClientRect();
      const touched = document
        .elementsFromPoint(x + width / 2, y + height / 2)
        .find(part => view.contains(part));
      return left < 0 || right > innerWidth || !control.contains(touched ?? null);
    })
    .map(control => `“${control.ariaLabel ?? control.textContent}” cannot be reached`);

  for (const [part, top] of scrolled) {
    const { overflowY } = getComputedStyle(part);
    const scrolls =
      part.matches('div') && overflowY === 'auto' && part.scrollHeight > part.clientHeight;
    if (scrolls && part.clientHeight < view.clientHeight / 4)
      faults.push('Little room is left to scroll in');
    if (part.scrollTop !== top && overflowY === 'hidden')
      faults.push('A control lies in a part that a finger cannot scroll');
    part.scrollTop = top;
  }
  return faults;
}
