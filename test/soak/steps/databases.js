import assert from "node:assert";
import fs from "node:fs";
import { EARLIER_VERSIONS, leaveEarlierDatabase } from "../../support/earlierRelease.js";
import { everythingOn } from "../../support/fallible.js";
import { emptyPhone, householdLike, newData, putInUse } from "../model.js";
import { profileOf } from "../observe.js";
import { anyHousehold, anyPin, anyProfile } from "./answers.js";

const MOST_SET_ASIDE = 2;

/** Mostly on an empty phone, and now and then over data that is then set aside. */
const mayStartAnew = ({ model, random }) =>
  !model.data || (model.aside.length < MOST_SET_ASIDE && random.chance(15));

const coldStart = (phone) => ({
  beforeEachTry: phone.kill,
  run: ({ session }) => session.start(),
  carryOn: ({ session }) => session.start(),
  apply() {},
});

export const DATABASE_STEPS = {
  start: ({ phone }) => coldStart(phone),

  "first run"(world) {
    if (!mayStartAnew(world)) return null;
    const profile = anyProfile(world.random);
    return {
      run: ({ session }) => session.setUp(profile),
      apply: (model) => putInUse(model, newData(profile)),
    };
  },

  async migration(world) {
    if (!mayStartAnew(world)) return null;
    const { model, phone, random } = world;
    const profile = anyProfile(random);
    await phone.services.session.setUp(profile);
    putInUse(model, newData(profile));
    const households = ["completed", "exported"].map((state) => ({
      ...anyHousehold(random),
      state,
    }));
    for (const household of households)
      model.data.households[household.id] = householdLike(household);
    return {
      ...coldStart(phone),
      beforeEachTry: () => leaveEarlierDatabase(phone, random.pick(EARLIER_VERSIONS), households),
    };
  },

  backup: (world) =>
    world.model.data?.code &&
    world.model.data.block && {
      async run({ backups }) {
        const { uri } = await backups.create();
        world.backup = { bytes: fs.readFileSync(uri), data: structuredClone(world.model.data) };
      },
      apply() {},
    },

  restore(world) {
    const { backup, phone, random } = world;
    if (!backup || !mayStartAnew(world)) return null;
    const pin = anyPin(random);
    let picked;
    return {
      beforeEachTry: async () => (picked = await phone.pick("backup.zip", backup.bytes)),
      run: ({ backups }) => backups.restore(picked, { code: backup.data.code, pin }),
      apply: (model) => putInUse(model, { ...structuredClone(backup.data), pin }),
    };
  },

  async reopen({ model: { aside }, phone, random }) {
    if (aside.length === 0) return null;
    const place = random.between(0, aside.length - 1);
    const { id } = (await phone.services.session.storage()).setAside[place];
    return {
      run: ({ session }) => session.reopen(id, { currentPin: aside[place].pin }),
      apply: (model) => putInUse(model, model.aside.splice(place, 1)[0]),
    };
  },

  wipe({ model: { data } }) {
    const run = ({ session }) => session.wipe({ currentPin: data.pin, word: "DELETE" });
    return (
      data && {
        run,
        carryOn: async (services) => (await profileOf(services)) ?? run(services),
        apply: (model) => Object.assign(model, emptyPhone()),
        check: (phone) => assert.equal(everythingOn(phone).join(), "", "A wipe left something"),
      }
    );
  },
};
