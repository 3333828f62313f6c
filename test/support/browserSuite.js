import { startBrowser } from "./browser.js";
import { firstRun, tapAll, unlock } from "./flows.js";

/** One Chromium for a file's tests. An uncaught error or a request on any phone fails the test that opened it. */
export function browserForTests() {
  let browser;
  beforeAll(async () => (browser = await startBrowser()));
  afterEach(async () => expect(await browser.closePhones()).toEqual([]));
  afterAll(() => browser.close());
  const openPhone = (options) => browser.openPhone(options);

  return {
    openPhone,

    async newUser(profile) {
      const user = await openPhone();
      await firstRun(user, profile);
      return user;
    },

    async openDemo(start) {
      const user = await openPhone({ path: `/?start=${start}` });
      await unlock(user);
      return user;
    },
  };
}

/** From Home, and back to it. */
export async function exportFrom(user, ...choices) {
  const file = await user.receive(() => tapAll(user, "Export", ...choices, "Export and share"));
  await user.tap("Back");
  return file;
}
