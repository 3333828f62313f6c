/**
 * A table that triggers keep equal to `SELECT columns, count(*) AS n ... GROUP BY columns`, so that
 * totals take the same time however many rows there are. Released migrations use this text as it is.
 */
export function tallySql(tally, table, columns) {
  const list = columns.join(", ");
  const add = (row, amount) => `
    INSERT INTO ${tally} VALUES (${columns.map((column) => `ifnull(${row}.${column}, '')`).join(", ")}, ${amount})
    ON CONFLICT DO UPDATE SET n = n + excluded.n;`;
  return `
    CREATE TABLE ${tally} (${list}, n INTEGER NOT NULL, PRIMARY KEY (${list})) WITHOUT ROWID;
    CREATE TRIGGER ${tally}_insert AFTER INSERT ON ${table} BEGIN ${add("NEW", 1)} END;
    CREATE TRIGGER ${tally}_delete AFTER DELETE ON ${table} BEGIN ${add("OLD", -1)} END;
    CREATE TRIGGER ${tally}_update AFTER UPDATE OF ${list} ON ${table}
    BEGIN ${add("OLD", -1)} ${add("NEW", 1)} END`;
}
