import { sampleHouseholds } from "../../../../dev/sample/households.js";
import { rowsOf } from "../../../../dev/sample/rows.js";
import { storeHouseholds } from "../../../../dev/sample/store.js";
import { HEADER } from "../../../../src/domain/columns.js";
import { importFiles, phoneOf } from "../../../support/phone.js";
import { fileOf } from "../../../support/seeded.js";

export const ROLES = ["surveyor", "officer"];

export const inBlock = (blockName) => ({ blockName, blockCode: blockName });

/** Three blocks that share village names, with drafts and a village spelt two ways. */
export const survey = (households = 500, seed = 6) => [
  ...sampleHouseholds({
    seed,
    households,
    vary: (_, random) => ({
      ...inBlock(random.pick(["Hura", "Para", "Arsha"])),
      ...(random.chance(10) && { state: "draft" }),
      ...(random.chance(5) && { village: "DUB RA" }),
      ...(random.chance(5) && { community: "other", communityOther: random.pick(["EWS", "NT"]) }),
    }),
  }),
];

/** A phone that holds these households, as its own or imported, and their rows by column name. */
export async function phoneWith(role, households, options) {
  const { services, device } = await phoneOf(role, options);
  const cells = households.flatMap(rowsOf);
  if (role === "surveyor") {
    await storeHouseholds(services.db, households);
  } else {
    await importFiles({ device, services }, [fileOf(households)]);
  }
  return {
    ...services,
    rows: cells.map((row) => Object.fromEntries(HEADER.map((name, at) => [name, row[at]]))),
    keyOf: async (block) =>
      (await services.lists.names("block", {})).find(({ labels }) => labels[0] === block).filter
        .block,
    async printed(request) {
      await services.print.onPaper(request);
      return device.printer.printed.at(-1);
    },
  };
}
