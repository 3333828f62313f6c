import { MAX_PRINTED_CHILDREN } from "../../config/limits.js";
import { findProfile } from "../../db/account/profile.js";
import { breakDown } from "../../db/output/breakdowns.js";
import { filterSelection } from "../../db/output/childFilter.js";
import { countRows, listRows, WALKING_ORDER } from "../../db/output/childRows.js";
import { listSurveyedHouseholds, listSurveyedVillages } from "../../db/output/registers.js";
import { sourceOf } from "../../db/output/rowSource.js";
import { grandTotals } from "../../db/output/selection.js";
import { foldName } from "../../domain/names.js";
import { countOfChildren } from "../../domain/wording.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { timestampOf } from "../../utils/dates.js";
import { AppError } from "../../utils/errors.js";
import { groupBy } from "../../utils/groupBy.js";
import { createCheckpoint } from "../../utils/progress.js";
import { formatCount } from "../../utils/text.js";
import { nothingToExport } from "./refusals.js";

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
  list: async (sql, { filter, title }) => ({
    title,
    rows: orRefuse(await printableRows(sql, await filterSelection(sql, filter))),
  }),

  async register(sql, { village, block }, { role }) {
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

  async summary(sql) {
    const source = await sourceOf(sql);
    return {
      totals: await grandTotals(sql, source),
      blocks: orRefuse(await breakDown(sql, source, "block")),
      ages: await breakDown(sql, source, "ageAndGender"),
      reasons: await breakDown(sql, source, "reason"),
    };
  },
};

async function listRegisters(sql) {
  const { role } = await findProfile(sql);
  const villages =
    role === "surveyor"
      ? await listSurveyedVillages(sql)
      : await breakDown(sql, await sourceOf(sql), "village");
  return villages
    .map(({ name, within, block }) => ({ name, within, block }))
    .sort((a, b) => (foldName(a.name) < foldName(b.name) ? -1 : 1));
}

/** Printed pages. A request is `{ kind }`, with what that kind takes above. */
export function createPrintService({ device: { clock, files, printer }, db, outbox }) {
  async function compose(request) {
    const { PAGES } = await import("../../print/index.js");
    return db.read(async (sql) => {
      const about = { profile: await findProfile(sql), now: timestampOf(clock) };
      return {
        ...about,
        ...PAGES[request.kind](await CONTENTS[request.kind](sql, request, about.profile), about),
      };
    });
  }

  return {
    /** Each village that has a register, children or none, as `{ name, within, block }`. */
    villages: () => db.read(listRegisters),

    async onPaper(request) {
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
