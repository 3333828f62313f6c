import { launchChromium } from "../../../support/chromium.js";

export const LONG_NAMES = [
  "श्रीमती लक्ष्मीबाई रामचन्द्र विश्वनाथ प्रसाद चतुर्वेदी",
  "வெங்கடசுப்பிரமணியன் கிருஷ்ணமூர்த்தி இராமச்சந்திரன்",
  "শ্যামলকান্তি বন্দ্যোপাধ্যায় চৌধুরী",
  "W".repeat(80),
].map((name) => name.normalize());
export const AUTHORS = {
  surveyor: "Anima Roy, Assistant teacher",
  officer: "Debasish Sen, Inspector of schools",
};

let browser;
export let tab;
beforeAll(async () => {
  browser = await launchChromium();
  tab = await browser.newPage();
});
afterAll(() => browser.close());

/** What a browser makes of a page: each table's cells, each sheet's text and the pages on paper. */
export async function print(app, request) {
  await tab.setContent(await app.printed(request));
  const pdf = await tab.pdf({ preferCSSPageSize: true });
  return {
    pages: pdf.toString("latin1").match(/\/Type \/Page\b/g).length,
    sheets: await tab.locator(".sheet").allInnerTexts(),
    tables: await tab.$$eval("table", (tables) =>
      tables.map(({ rows }) =>
        [...rows]
          .slice(1)
          .map(({ cells }) => [...cells].map(({ innerText }) => innerText.replace(/\n+/g, "\n"))),
      ),
    ),
  };
}

export function expectSheets({ pages, sheets }, ...texts) {
  expect(pages).toBe(sheets.length);
  for (const sheet of sheets) {
    for (const text of ["For official use only", "5 Jan 2027", ...texts])
      expect(sheet).toContain(text);
  }
}
