import { areaOf } from "../domain/areas.js";
import { periodText, scopeTitle } from "../domain/tables/headings.js";
import { markup } from "./markup.js";
import { pagedTables } from "./pagedTable.js";
import { DEFINITIONS, printedTable, SIGNING } from "./reportParts.js";
import { sheetsOf } from "./sheets.js";
import { joined, profileArea } from "./wording.js";

const PAPER = { landscape: false };
const SIGNING_HEIGHT = 110;

/** Every table of a scope, one under another, with a line to sign on the last page. */
export function allTables({ tables, scope }, about) {
  const sections = tables.map((table) => ({
    ...printedTable(table, 28),
    title: joined([table.title, table.filter.period && periodText(table.filter.period)]),
  }));
  const ending = {
    height: SIGNING_HEIGHT,
    html: markup`${DEFINITIONS}<div class="ending">${SIGNING}</div>`,
  };
  const heading = {
    title: "Child education survey: tables",
    area: profileArea(about.profile),
    scope: scopeTitle({ ...scope, period: null }, areaOf(about.profile)),
  };
  return sheetsOf(pagedTables(sections, PAPER, ending), { ...heading, ...PAPER }, about);
}
