import { TEST_LOGINS } from "../../../dev/logins.js";
import { EVERY_ROW } from "../../../src/config/limits.js";
import { phoneOf } from "../../support/phone.js";
import { CHILD, HOUSEHOLD } from "./answers.js";

export const HURA = TEST_LOGINS.surveyor.area;
export const PARA = { ...HURA, blockCode: "demo-para", blockName: "Para" };

const inUse = [];
afterEach(async () => {
  for (const { autosave, db } of inUse.splice(0)) {
    autosave.dropAll();
    await db.close();
  }
});

/** A surveyor's services, with short ways to do what the forms do. */
export async function surveyor(options) {
  const { services, device } = await phoneOf("surveyor", options);
  const { households, children, exports, householdList } = services;
  inUse.push(services);

  const newChild = (householdId) => ({ householdId, id: device.crypto.uuid() });

  async function addChild(householdId, answers) {
    const child = newChild(householdId);
    await children.save(child, { ...CHILD, ...answers });
    return child;
  }

  async function draft(answers, itsChildren = []) {
    const id = device.crypto.uuid();
    await households.saveDraft(id, { ...HOUSEHOLD, ...answers });
    for (const child of itsChildren) await addChild(id, child);
    return id;
  }

  async function completed(answers, itsChildren = [{}]) {
    const id = await draft(answers, itsChildren);
    await households.complete(id);
    return id;
  }

  return {
    ...services,
    clock: device.clock,
    newChild,
    addChild,
    draft,
    completed,
    finalise: () => exports.create({ format: "csv", scope: "new", finalise: true }),
    firstChild: async (id) => ({ householdId: id, id: (await households.get(id)).children[0].id }),
    numbers: async (filter, page = EVERY_ROW) =>
      (await householdList.list(page, filter)).map(({ householdNo }) => householdNo),
  };
}

export const expectRefusal = (work, code, message = "") =>
  expect(work).rejects.toMatchObject({ code, message: expect.stringContaining(message) });
