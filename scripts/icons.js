import { fileURLToPath } from "node:url";
import { COLORS } from "../src/theme/colors.js";
import { launchChromium } from "../test/support/chromium.js";

const LEFT_HALF = "M-26 22V-20A10 10 0 0 1-19-29.5A12 12 0 0 1-9.5-41.5Q-4-43 0-48.5";
const RIGHT_HALF = "Q4-43 9.5-41.5A12 12 0 0 1 19-29.5A10 10 0 0 1 26-20V22";
const KNOB = "M-12.5-2a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0Z";

// A cusped doorway with one leaf open, on its doorstep: 100 units high, within 64 of the centre.
const MARK = `
  <g fill="${COLORS.surface}">
    <path d="${LEFT_HALF}${RIGHT_HALF}" fill="none" stroke="${COLORS.surface}" stroke-width="7"/>
    <path d="${LEFT_HALF}V22Z${KNOB}" fill-rule="evenodd"/>
    <rect x="-36" y="26" width="72" height="8" rx="2.5"/>
    <rect x="-44" y="38" width="88" height="8" rx="2.5"/>
  </g>`;

// `span` is the picture's side in the mark's units. Without `cornerRadius` it has no blue ground.
const ICONS = [
  { name: "icon", pixels: 1024, span: 156, cornerRadius: 0 },
  // Android's masks spare only a circle of 66 parts in 108, which needs a span of 210 or more.
  { name: "android-icon-foreground", pixels: 1024, span: 236 },
  { name: "android-icon-monochrome", pixels: 1024, span: 236 },
  { name: "splash-icon", pixels: 1024, span: 132 },
  { name: "logo", pixels: 192, span: 152, cornerRadius: 34 },
  { name: "favicon", pixels: 48, span: 128, cornerRadius: 26 },
];

function draw({ pixels, span, cornerRadius }) {
  const ground =
    cornerRadius === undefined
      ? ""
      : `<rect width="${span}" height="${span}" rx="${cornerRadius}" fill="${COLORS.primary}"/>`;
  return `
    <svg width="${pixels}" height="${pixels}" viewBox="0 0 ${span} ${span}" display="block">
      ${ground}<g transform="translate(${span / 2} ${span / 2})">${MARK}</g>
    </svg>`;
}

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const icon of ICONS) {
    const path = fileURLToPath(new URL(`../assets/${icon.name}.png`, import.meta.url));
    await page.setContent(draw(icon));
    await page.locator("svg").screenshot({ path, omitBackground: true });
    console.log(`Wrote ${path}`);
  }
} finally {
  await browser.close();
}
