import { EVERY_ROW } from "../../src/config/limits.js";

export const FORMATS_FOLDER = "test/fixtures/formats";

/** All that a user can see of a phone that has been used in both roles. It leaves the phone an officer's. */
export async function contentsOf(services, currentPin) {
  const {
    profile,
    householdList,
    households,
    exports,
    imports,
    decisions,
    possibleDuplicates,
    compile,
    lists,
  } = services;
  const { name, designation, activeBlockName } = await profile.get();
  const become = (role) => profile.edit({ name, designation, role, currentPin });
  const each = async (listed, get) => Promise.all((await listed).map(get));

  await become("surveyor");
  const surveyor = {
    households: await each(householdList.list(EVERY_ROW), ({ id }) => households.get(id)),
    counts: await householdList.counts(),
    exports: await exports.history(EVERY_ROW),
  };
  await become("officer");
  const officer = {
    files: await each(receivedFiles.list(), ({ seq }) => receivedFiles.get(seq)),
    children: await lists.page(EVERY_ROW, {}),
    overview: await compile.overview(),
    merges: await compile.merges(),
    changes: await decisions.changes(EVERY_ROW),
    leftOut: await decisions.leftOut(EVERY_ROW),
    decidedPairs: await possibleDuplicates.list(EVERY_ROW, true),
  };
  return { name, designation, activeBlockName, surveyor, officer };
}
