export const SIZES = [
  { name: "320 px wide", viewport: { width: 320, height: 568 }, textScale: 1 },
  { name: "200% text", viewport: { width: 360, height: 740 }, textScale: 2 },
  { name: "tablet", viewport: { width: 820, height: 1180 }, textScale: 1 },
];

/** Runs in the page. Like a phone's text size, it grows letters and their lines but no icon. */
function scaleText(factor) {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const property of ["fontSize", "lineHeight"]) {
      if (style?.[property].endsWith("px"))
        style[property] = `${parseFloat(style[property]) * factor}px`;
    }
  }
}

const redrawn = (page) =>
  page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );

/** Runs in the page. Frames are counted and not time, so that a slow machine waits longer. */
export async function untilStill() {
  const STILL_FRAMES = 15;
  let frames = 0;
  const watcher = new MutationObserver(() => (frames = 0));
  watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (frames++ < STILL_FRAMES) await new Promise(requestAnimationFrame);
  watcher.disconnect();
}

/** Gives what `look()` gives while the page is at that size. */
export async function atSize(page, { viewport, textScale }, look) {
  const before = page.viewportSize();
  await page.setViewportSize(viewport);
  await page.evaluate(scaleText, textScale);
  await redrawn(page);
  const seen = await look();
  await page.evaluate(scaleText, 1 / textScale);
  await page.setViewportSize(before);
  return seen;
}

/** Runs in the page: what is cut off, too small to read or tap, or left with no room to scroll in. */
export function layoutFaults() {
  const faults = [];
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement));

  for (const node of document.querySelectorAll("body :is(div, span, button, input)")) {
    if (!node.checkVisibility() || node.closest("[aria-hidden=true]")) continue;
    const box = node.getBoundingClientRect();
    const style = getComputedStyle(node);
    const fault = (what) =>
      faults.push(`${what}: ${(node.ariaLabel ?? node.textContent).slice(0, 40)}`);
    const isText = node.firstChild?.nodeType === Node.TEXT_NODE;
    const isControl = node.matches("button, input, [role=radio], [role=checkbox], [role=switch]");

    if (
      (isText || isControl) &&
      (box.left < 0 || box.right > innerWidth + 1) &&
      !scrollsSideways(node)
    )
      fault("Off the screen");
    if (isText && node.scrollWidth > node.clientWidth + 1 && style.textOverflow !== "ellipsis")
      fault("Cut off");
    if (isText && parseFloat(style.fontSize) < 12) fault("Under 12 px");
    if (isControl && Math.min(box.width, box.height) < 47.5) fault("Under a thumb's size");
    if (style.overflowY === "auto" && node.scrollHeight > box.height + 1 && box.height < 200)
      fault("No room to scroll in");
  }
  return faults;
}
