import { once } from "node:events";
import http from "node:http";
import sirv from "sirv";
import { createBrowserUser } from "./browserUser.js";
import { SITE_FOLDER } from "./buildSite.js";
import { launchChromium } from "./chromium.js";

export const PHONE_SIZE = { width: 360, height: 740 };

const SURVEY_MORNING = "2027-01-08T11:40:00+05:30";

/** Runs in the page, so that no test's child grows up. Playwright's own clock would also slow timers. */
function startClockAt(shift) {
  const { now } = Date;
  Date.now = () => now() + shift + (window.timePassed ?? 0);
}

/** Serves the built site and starts Chromium. Each phone that it opens has storage of its own. */
export async function startBrowser() {
  const server = http.createServer(sirv(SITE_FOLDER, { single: true })).listen(0, "localhost");
  await once(server, "listening");
  const browser = await launchChromium();
  const phones = [];

  return {
    /** `problems` gathers console errors and requests that would leave this machine. */
    async openPhone({
      path = "/",
      viewport = PHONE_SIZE,
      origin = `http://localhost:${server.address().port}`,
      ...options
    } = {}) {
      const context = await browser.newContext({
        baseURL: origin,
        viewport,
        isMobile: true,
        hasTouch: true,
        timezoneId: "Asia/Kolkata",
        ...options,
      });
      const page = await context.newPage();
      await page.addInitScript(startClockAt, Date.parse(SURVEY_MORNING) - Date.now());
      const problems = [];
      page.on("pageerror", (error) => problems.push(error.message));
      page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
      await context.route(
        (url) => url.origin !== origin,
        (route) => {
          problems.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      await page.goto(path, { timeout: 180_000 });
      phones.push({ context, problems });
      return { ...createBrowserUser(page), page, problems };
    },

    /** Closes every phone, and gives the problems of all. */
    async closePhones() {
      const open = phones.splice(0);
      for (const { context } of open) await context.close();
      return open.flatMap(({ problems }) => problems);
    },

    async close() {
      await browser.close();
      server.close();
    },
  };
}
