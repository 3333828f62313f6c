import { expectEqual, expectFailure } from "./assertions.js";

// The app stores nothing under these names.
const [NAME, OTHER_NAME] = ["device-check-one", "device-check-two"];

async function expectNamesKeptApart(store) {
  const both = async () => [await store.get(NAME), await store.get(OTHER_NAME)];
  await store.set(NAME, "first");
  await store.set(NAME, "दूसरा");
  await store.set(OTHER_NAME, "other");
  expectEqual(await both(), ["दूसरा", "other"]);
  await store.remove(NAME);
  expectEqual(await both(), [null, "other"]);
  await store.remove(NAME);
  await store.remove(OTHER_NAME);
  expectEqual(await both(), [null, null]);
}

export const SECRET_CHECKS = {
  "each name is set, replaced and removed by itself": ({ secrets }) =>
    expectNamesKeptApart(secrets),
  "a name with a colon fails as keystore": ({ secrets }) =>
    expectFailure(secrets.set("device:check", "text"), "keystore"),
};

export const SETTING_CHECKS = {
  "each name is set, replaced and removed by itself": ({ settings }) =>
    expectNamesKeptApart(settings),
};

export const CRYPTO_CHECKS = {
  async "random bytes differ from call to call"({ crypto }) {
    const [first, second] = [await crypto.randomBytes(32), await crypto.randomBytes(32)];
    expectEqual(
      [first.length, first.BYTES_PER_ELEMENT, first.join() === second.join()],
      [32, 1, false],
    );
  },

  async "SHA-256 is taken over UTF-8 and given as hex"({ crypto }) {
    expectEqual(
      await crypto.sha256("देहरी"),
      "89985fc1a75a34115efcde298aefc2d61212039e046c5bc9e0176b6901ca855e",
    );
  },

  "a UUID is of version 4, in lower case"({ crypto }) {
    expectEqual(
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/.test(crypto.uuid()),
      true,
    );
  },
};

export const CLOCK_CHECKS = {
  async "time is in whole milliseconds and minutes, and the timer never goes back"({ clock }) {
    const before = clock.monotonic();
    await clock.yieldToScreen();
    expectEqual(clock.monotonic() >= before, true);
    expectEqual([clock.now(), clock.utcOffsetMinutes(clock.now())].every(Number.isInteger), true);
  },
};
