/** Runs in the page. Lists the small targets and the cut or overflowing text in what the rider can reach. */
export function layoutFaults() {
  const TOUCH_SIZE = 44;
  const CONTROLS =
    "button, input, textarea, a[href], [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]";
  const modals = [...document.querySelectorAll("[aria-modal=true]")];
  const scope =
    modals.findLast((modal) => modal.checkVisibility()) ?? document.body;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const nameOf = (element) =>
    `"${element.getAttribute("aria-label") ?? element.textContent}"`;
  const faults = [];

  for (const control of scope.querySelectorAll(CONTROLS)) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.round(Math.min(width, height)) < TOUCH_SIZE)
      faults.push(`${nameOf(control)} is only ${width} x ${height}`);
  }

  /** Whether the word runs out of a box around it, or into a button's padding. A row that scrolls may hold anything. */
  function overflows(element, word) {
    for (let box = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.overflowX === "auto") return false;
      if (style.display === "contents") continue;
      const { left, right } = box.getBoundingClientRect();
      const inset = box.matches("button") ? parseFloat(style.paddingRight) : 0;
      if (word.left < left - 1 || word.right > right - inset + 1) return true;
    }
    return false;
  }

  const range = document.createRange();
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const element = node.parentElement;
    if (!node.data.trim() || !isShown(element)) continue;
    const style = getComputedStyle(element);
    const isCut =
      style.textOverflow === "ellipsis" &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 4);
    if (isCut) faults.push(`"${node.data}" is cut short`);
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d:]{2,}/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1)
        faults.push(`"${word}" breaks in the middle`);
      else if (!isCut && overflows(element, range.getBoundingClientRect()))
        faults.push(`"${word}" overflows`);
    }
  }
  return faults;
}
