import assert from "node:assert";
import fs from "node:fs";
import { strFromU8, unzipSync } from "fflate";
import { csvOf, rowsOf } from "../../../dev/sample/rows.js";
import { EVERY_ROW } from "../../../src/config/limits.js";
import { filesUnder } from "../../support/fallible.js";
import { childrenOf, householdsWhere, importedChildren } from "../model.js";
import { someReceived } from "./answers.js";

const MOST_IMPORTS = 5;

// Every received file is drawn from these few, so that files overlap.

function textOf(path) {
  const bytes = fs.readFileSync(path);
  const parts = path.endsWith(".xlsx") ? Object.values(unzipSync(bytes)) : [bytes];
  return parts.map((part) => strFromU8(part)).join("");
}

async function requireLoggedFile({ folder, services }, childIds) {
  const [{ fileName }] = await services.exports.history(EVERY_ROW);
  const path = filesUnder(folder).find((each) => each.endsWith(fileName));
  assert(path, "An export was logged without its file");
  const text = textOf(path);
  const endsWell = !path.endsWith(".csv") || /,[A-Z]{6}\r\n$/.test(text);
  assert(
    endsWell && ["DeviceTag", ...childIds].every((cell) => text.includes(cell)),
    "An export was logged with half a file",
  );
}

export const FILE_STEPS = {
  export({ model: { data }, random }) {
    if (!data?.block) return null;
    const { role } = data;
    const completed = householdsWhere(data, ({ state }) => state === "completed");
    const childIds = role === "officer" ? importedChildren(data) : childrenOf(data, completed);
    const finalise = role === "surveyor" && random.chance(75);
    const request = { format: random.chance(20) ? "xlsx" : "csv", scope: "new", finalise };
    return (
      childIds.length > 0 && {
        run: (services) => services.exports.create(request),
        apply(model) {
          model.data.exports.push({ role, childCount: childIds.length, finalised: finalise });
          if (finalise) for (const id of completed) model.data.households[id].state = "exported";
        },
        check: (phone) => requireLoggedFile(phone, childIds),
      }
    );
  },

  import({ model: { data }, phone, random }) {
    if (data?.role !== "officer" || data.imports.length >= MOST_IMPORTS) return null;
    const households = someReceived(random);
    const childIds = households.flatMap(({ children }) => children.map(({ id }) => id));
    const fileName = `${random.uuid()}.csv`;
    let picked;
    return {
      beforeEachTry: async () =>
        (picked = await phone.pick(fileName, csvOf(households.flatMap(rowsOf)))),
      run: ({ imports }) =>
        imports.addPicked([picked], undefined, ({ surveys }) => surveys.at(-1).seq),
      apply: (model) => model.data.imports.push({ fileName, childIds }),
    };
  },

  async undo({ model: { data }, phone, random }) {
    if (data?.role !== "officer" || data.imports.length === 0) return null;
    const { seq, fileName } = random.pick(await phone.services.receivedFiles.list());
    return {
      run: ({ imports }) => imports.undo(seq),
      apply: (model) =>
        (model.data.imports = data.imports.filter((file) => file.fileName !== fileName)),
    };
  },
};
