import { MAX_PRINTED_CHILDREN } from "../../config/limits.js";
import { findProfile } from "../../db/account/profile.js";
import { filterSelection, withRowsFound } from "../../db/output/childFilter.js";
import { countRows, listRows, WALKING_ORDER } from "../../db/output/childRows.js";
import { countGroups, totalsOf } from "../../db/output/groupCounts.js";
import { listSurveyedHouseholds, listSurveyedVillages } from "../../db/output/registers.js";
import { foldName } from "../../domain/names.js";
import { sharedListTitle } from "../../domain/tables/headings.js";
import { countOfChildren } from "../../domain/wording.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { compareBy } from "../../utils/compare.js";
import { timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { groupBy } from "../../utils/groupBy.js";
import { createCheckpoint } from "../../utils/progress.js";
import { formatCount } from "../../utils/text.js";
import { nothingToExport } from "./refusals.js";
import { readAllTables, readTable } from "./reports.service.js";

const SUMMARY_CODES = ["blocks", "villages", "ageBands", "genders", "communities", "reasons"];

async function printableRows(sql, selection) {
  const count = await countRows(sql, selection);
  if (count > MAX_PRINTED_CHILDREN) {
    throw new AppError(
      "too_long",
      `${countOfChildren(count)} are too many to print. Narrow the list to ${formatCount(MAX_PRINTED_CHILDREN)} or fewer, such as by village or age.`,
    );
  }
  return listRows(sql, { offset: 0, limit: count }, { ...selection, order: WALKING_ORDER });
}

function orRefuse(items) {
  if (items.length === 0) throw nothingToExport();
  return items;
}

/** What each kind of printed page shows. */
const CONTENTS = {
  list: async (sql, { filter, pageEach }, { now }) => ({
    title: sharedListTitle(filter),
    pageEach,
    rows: orRefuse(
      await printableRows(sql, await filterSelection(sql, { ...filter, today: now.slice(0, 10) })),
    ),
  }),

  async register(sql, { village, block }, { profile: { role } }) {
    const selection = await filterSelection(sql, { village, block });
    const families = groupBy(await printableRows(sql, selection), (row) => row.HouseholdID);
    const households =
      role === "surveyor"
        ? await listSurveyedHouseholds(sql, selection)
        : [...families.values()].map(([eldest]) => eldest);
    return {
      households: orRefuse(households).map((household) => ({
        ...household,
        children: families.get(household.HouseholdID) ?? [],
      })),
    };
  },

  async summary(sql, { scope = {} }) {
    const place = await withRowsFound(sql, { ...scope, period: null });
    const totals = await totalsOf(sql, place);
    if (totals.children === 0) throw nothingToExport();
    const tables = {};
    for (const code of SUMMARY_CODES) tables[code] = await readTable(sql, code, place);
    return { totals, tables, scope: place };
  },

  awaited: (_sql, { lines }) => ({ lines: orRefuse(lines) }),

  tables: async (sql, { scope = {} }, { checkpoint }) => ({
    tables: await readAllTables(sql, scope, checkpoint),
    scope,
  }),
};

async function listRegisters(sql) {
  const { role } = await findProfile(sql);
  const villages =
    role === "surveyor"
      ? await listSurveyedVillages(sql)
      : (await countGroups(sql, {}, ["block", "village"])).map(
          ({ villageName, block, blockName }) => ({
            name: villageName,
            within: block,
            block: blockName,
          }),
        );
  return villages.sort(compareBy(({ name }) => foldName(name)));
}

/** Printed pages. A request is `{ kind }`, with what that kind takes above. */
export function createPrintService({ device: { clock, files, printer }, db, outbox }) {
  async function compose(request, checkpoint) {
    const { PAGES } = await import("../../print/index.js");
    return db.read(async (sql) => {
      const about = { profile: await findProfile(sql), now: timestampOf(clock) };
      return {
        ...about,
        ...PAGES[request.kind](
          await CONTENTS[request.kind](sql, request, { ...about, checkpoint }),
          about,
        ),
      };
    });
  }

  return {
    /** Each village that has a register, children or none, as `{ name, within, block }`. */
    villages: () => db.read(listRegisters),

    async onPaper(request, progress) {
      const { html, landscape } = await compose(request, createCheckpoint(clock, progress));
      await printer.print(html, { landscape });
    },

    async writePdf(request, progress) {
      const checkpoint = createCheckpoint(clock, progress);
      const { html, landscape, profile, now } = await compose(request, checkpoint);
      await checkpoint(1, 2, "Laying out the pages");
      return outbox.produce(fileNameOf(request.kind, profile, now, "pdf"), async (uri) => {
        await files.move(await printer.toPdf(html, { landscape }), uri);
        await checkpoint(2, 2);
      });
    },
  };
}
