import { MAX_PRINTED_CHILDREN } from "../config/limits.js";
import { breakDown } from "../db/breakdowns.js";
import { filterSelection } from "../db/childFilter.js";
import { listChildless } from "../db/childlessHouseholds.js";
import { countRows, listRows, WALKING_ORDER } from "../db/childRows.js";
import { COMPILED_ROWS } from "../db/compile/compiledRows.js";
import { findProfile } from "../db/profile.js";
import { grandTotals } from "../db/selection.js";
import { fileNameOf } from "../formats/fileNames.js";
import { timestampOf } from "../utils/dates.js";
import { AppError } from "../utils/errors.js";
import { createCheckpoint } from "../utils/progress.js";
import { countOfChildren, formatCount } from "../utils/text.js";
import { nothingToExport } from "./rowFiles.service.js";

async function printableRows(sql, filter) {
  const selection = await filterSelection(sql, filter);
  const count = await countRows(sql, selection);
  if (count === 0) throw nothingToExport();
  if (count > MAX_PRINTED_CHILDREN) {
    throw new AppError(
      "too_long",
      `${countOfChildren(count)} are too many to print. Narrow the list to ${formatCount(MAX_PRINTED_CHILDREN)} or fewer, such as by village or age.`,
    );
  }
  return listRows(sql, { offset: 0, limit: count }, { ...selection, order: WALKING_ORDER });
}

/** What each kind of printed page shows. */
const CONTENTS = {
  list: async (sql, { filter, title }) => ({ title, rows: await printableRows(sql, filter) }),

  register: async (sql, { village, block }, { role }) => ({
    rows: await printableRows(sql, { village, block }),
    childless: role === "surveyor" ? await listChildless(sql, { village, block }) : [],
  }),

  summary: async (sql) => ({
    totals: await grandTotals(sql, COMPILED_ROWS),
    blocks: await breakDown(sql, COMPILED_ROWS, "block"),
    ages: await breakDown(sql, COMPILED_ROWS, "ageAndGender"),
    reasons: await breakDown(sql, COMPILED_ROWS, "reason"),
  }),
};

/** Printed pages. A request is `{ kind }`, with what that kind takes above. */
export function createPageService({ device: { clock, files, printer }, db, outbox }) {
  async function compose(request) {
    const { PAGES } = await import("../print/index.js");
    return db.read(async (sql) => {
      const about = { profile: await findProfile(sql), now: timestampOf(clock) };
      return {
        ...about,
        ...PAGES[request.kind](await CONTENTS[request.kind](sql, request, about.profile), about),
      };
    });
  }

  return {
    async print(request) {
      const { html, landscape } = await compose(request);
      await printer.print(html, { landscape });
    },

    async writePdf(request, progress) {
      const checkpoint = createCheckpoint(clock, progress);
      const { html, landscape, profile, now } = await compose(request);
      await checkpoint(1, 2, "Laying out the pages");
      return outbox.produce(fileNameOf(request.kind, profile, now, "pdf"), async (uri) => {
        await files.move(await printer.toPdf(html, { landscape }), uri);
        await checkpoint(2, 2);
      });
    },
  };
}
