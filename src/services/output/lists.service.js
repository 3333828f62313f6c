import { filterSelection } from "../../db/output/childFilter.js";
import {
  countRows,
  findRow,
  listNames,
  listRows,
  WALKING_ORDER,
} from "../../db/output/childRows.js";
import { sourceOf } from "../../db/output/rowSource.js";
import { FOLLOW_UP_COLUMNS } from "../../domain/columns.js";

/** Lists of the user's own children, by the filters of src/db/output/childFilter.js. */
export function createListService({ db, rowFiles }) {
  const over = (filter, read) =>
    db.read(async (sql) => read(sql, await filterSelection(sql, filter)));

  const namesIn = (column, key) => (filter) =>
    over(filter, (sql, selection) => listNames(sql, selection, column, key));

  return {
    page: (page, filter) => over(filter, (sql, selection) => listRows(sql, page, selection)),
    count: (filter) => over(filter, countRows),
    villages: namesIn("village", "village_key"),
    surveyors: namesIn("surveyor_name", "surveyor_key"),
    child: (childId) => db.read(async (sql) => findRow(sql, await sourceOf(sql), childId)),

    /** Logs nothing and locks nothing. */
    writeFile: (filter, format, progress) =>
      over(filter, (sql, selection) =>
        rowFiles.write(
          sql,
          {
            kind: "list",
            format,
            columns: FOLLOW_UP_COLUMNS,
            selection: { ...selection, order: WALKING_ORDER },
          },
          progress,
        ),
      ),
  };
}
