const noteDeletion = (role, table, id) => `
CREATE TRIGGER ${table}_sent_delete AFTER DELETE ON ${table}
WHEN EXISTS (SELECT 1 FROM sent_rows WHERE role = '${role}' AND row_key = OLD.seq)
BEGIN
  INSERT OR IGNORE INTO sent_then_deleted VALUES (OLD.survey, '${role}', OLD.${id});
  DELETE FROM sent_rows WHERE role = '${role}' AND row_key = OLD.seq;
END`;

// Earlier releases logged only a surveyor's households and each export's time. A row counts as
// sent if it was there by then.
export const SENT_RECORDS = `
ALTER TABLE export_logs ADD COLUMN survey INTEGER NOT NULL DEFAULT 1;
ALTER TABLE export_logs ADD COLUMN village TEXT;
ALTER TABLE export_logs ADD COLUMN surveyor TEXT;
ALTER TABLE export_logs ADD COLUMN block_name TEXT;
ALTER TABLE export_logs ADD COLUMN repeat_of INTEGER;
ALTER TABLE export_logs ADD COLUMN locked_count INTEGER NOT NULL DEFAULT 0;
ALTER TABLE export_logs ADD COLUMN handed_over TEXT;

ALTER TABLE export_households ADD COLUMN save_order INTEGER;
CREATE INDEX exports_by_household ON export_households (household_id);

UPDATE export_households SET save_order = (
  SELECT h.save_order FROM households h, export_logs e
  WHERE h.id = household_id AND e.seq = export_seq AND unixepoch(h.updated_at) <= unixepoch(e.created_at));
UPDATE export_logs SET locked_count = (
  SELECT count(*) FROM export_households e JOIN households h ON h.id = household_id
  WHERE export_seq = export_logs.seq AND h.state = 'exported' AND h.save_order = e.save_order)
WHERE finalised;

CREATE TABLE sent_rows (role TEXT NOT NULL, row_key INTEGER NOT NULL, PRIMARY KEY (role, row_key)) WITHOUT ROWID;

CREATE TABLE sent_then_deleted (
  survey INTEGER NOT NULL,
  role TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (survey, role, id)
) WITHOUT ROWID;

${noteDeletion("surveyor", "children", "id")};
${noteDeletion("officer", "versions", "child_id")};

INSERT OR IGNORE INTO sent_rows
SELECT 'surveyor', c.seq FROM children c JOIN export_households USING (household_id) JOIN export_logs e ON e.seq = export_seq
WHERE unixepoch(c.created_at) <= unixepoch(e.created_at);

INSERT OR IGNORE INTO sent_rows
SELECT 'officer', v.seq FROM versions v JOIN imports i ON i.seq = v.seq >> 32
WHERE EXISTS (
  SELECT 1 FROM export_logs e WHERE role = 'officer' AND unixepoch(i.imported_at) <= unixepoch(e.created_at)
    AND (block_key IS NULL OR block_key ->> 1 = lower(replace(v.block, ' ', ''))))`;
