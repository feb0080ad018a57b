const { messages } = require("../../../src/language/locales/en.js");

const escaped = (text) => text.replace(/[^\w\s]/g, "\\$&");
const PATTERNS = Object.values(messages).map(
  (parts) =>
    `^${parts.map((part) => (typeof part === "string" ? escaped(part) : part[1] === "plural" ? "[\\d,]+ \\w+" : ".*")).join("")}$`,
);

/** Runs in the page: makes each message 40% longer, lists those that are then cut off, and puts them back. */
function findClipped(patterns) {
  const tests = patterns.map((pattern) => new RegExp(pattern));
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const originals = new Map();
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    if (
      parentElement.checkVisibility() &&
      !parentElement.closest("select, textarea, svg") &&
      tests.some((test) => test.test(data))
    )
      originals.set(walker.currentNode, data);
  }
  originals.forEach(
    (text, node) =>
      (node.data = text.replace(
        /[a-z]+/gi,
        (word) =>
          word + word.toLowerCase().slice(0, Math.round(0.4 * word.length)),
      )),
  );

  function isClipped(node) {
    const range = document.createRange();
    range.selectNode(node);
    const text = range.getBoundingClientRect();
    const own = node.parentElement.getBoundingClientRect();
    if (text.right > own.right + 5 || text.bottom > own.bottom + 3) return true;
    for (let box = node.parentElement; box; box = box.parentElement)
      if (/auto|scroll/.test(getComputedStyle(box).overflowX)) return false;
    return text.left < 0 || text.right > window.innerWidth;
  }
  const clipped = [...originals.keys()]
    .filter(isClipped)
    .map((node) => originals.get(node));
  originals.forEach((text, node) => (node.data = text));
  return clipped;
}

module.exports = {
  clippedWhenLonger: (page) => page.evaluate(findClipped, PATTERNS),
};
