import { READY_LISTS } from "../../config/childLists.js";
import { findProfile } from "../../db/account/profile.js";
import { withLatestOutcome } from "../../db/followUps/states.js";
import { filterSelection } from "../../db/output/childFilter.js";
import {
  countRows,
  findEarlierRow,
  findRow,
  listRows,
  WALKING_ORDER,
} from "../../db/output/childRows.js";
import { countGroups } from "../../db/output/groupCounts.js";
import { sourceOf } from "../../db/output/rowSource.js";
import { FOLLOW_UP_COLUMNS } from "../../domain/columns.js";
import { OUTCOME_COLUMNS } from "../../domain/sheets.js";
import { fillTable } from "../../domain/tables/fillTable.js";
import { fileNameOf } from "../../formats/fileNames.js";
import { timestampOf, todayOf } from "../../utils/dates.js";

/** Lists of the user's own children, by the filters of src/db/output/childFilter.js. */
export function createListService({ device: { clock }, db, rowFiles }) {
  const over = (filter, read) =>
    db.read(async (sql) =>
      read(sql, await filterSelection(sql, { ...filter, today: todayOf(clock) })),
    );

  return {
    page(page, filter) {
      const order = READY_LISTS.withCode(filter.list)?.isForVisits ? WALKING_ORDER : undefined;
      return over(filter, (sql, selection) => listRows(sql, page, { ...selection, order }));
    },
    count: (filter) => over(filter, countRows),

    /** The blocks, villages, schools or surveyors that the children have, each with the `filter` for its own. */
    async names(dimension, filter) {
      const by = dimension === "village" ? ["block", "village"] : [dimension];
      const groups = await db.read((sql) => countGroups(sql, filter, by));
      return fillTable({ rows: by, columns: [] }, {}, groups).rows.slice(0, -1);
    },

    /** The child's `row`, and the `earlier` one of the survey before. Either may be null. */
    child: (childId) =>
      db.read(async (sql) => {
        const source = await sourceOf(sql);
        return {
          row: await findRow(sql, source, childId),
          earlier: await findEarlierRow(sql, source, childId),
        };
      }),

    /** Logs nothing and locks nothing. */
    writeFile: (filter, format, progress) =>
      over(filter, async (sql, selection) => {
        const request = {
          fileName: fileNameOf("list", await findProfile(sql), timestampOf(clock), format),
          format,
          columns: [...FOLLOW_UP_COLUMNS, ...OUTCOME_COLUMNS],
          selection: {
            ...selection,
            source: withLatestOutcome(selection.source),
            order: WALKING_ORDER,
          },
        };
        const { keys: _keys, ...file } = await rowFiles.write(sql, request, progress);
        return file;
      }),
  };
}
