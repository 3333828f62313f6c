import { listReceivedDoors } from "../../db/compile/doors.js";
import { loadReceived } from "../../db/compile/files.js";
import { countStillSent, listReported } from "../../db/compile/reporters.js";
import { senderProblem } from "../../domain/compile/fileProblems.js";
import { senderNameOf } from "../../domain/compile/files.js";
import { reportersBySurveyor, reportersByVillage } from "../../domain/compile/reporters.js";
import { blockKeyOf } from "../../domain/places.js";
import { compareBy, lastBy } from "../../utils/compare.js";

async function describeSender(sql, own) {
  const latest = own.at(-1);
  // An officer's file is whole in itself, and a surveyor's may hold only what is new.
  const have =
    latest.about?.role === "surveyor" ? await countStillSent(sql, own) : { count: latest.rowCount };
  return {
    name: senderNameOf(own.findLast(({ about }) => about) ?? latest) || latest.fileName,
    role: latest.role,
    nameInPlan: own.findLast(({ about }) => about)?.about.nameInPlan,
    blockKeys: [...new Set(own.flatMap(({ blocks }) => blocks.map(blockKeyOf)))],
    tag: latest.tag,
    tags: [...new Set(own.flatMap(({ tag, about }) => [tag, ...(about?.earlierTags ?? [])]))],
    lastFileOn: lastBy(
      own,
      compareBy(
        ({ firstSeq }) => firstSeq,
        ({ seq }) => -seq,
      ),
    ).importedAt.slice(0, 10),
    problem: senderProblem(own, have),
  };
}

async function listSenders(sql) {
  const senders = [];
  for (const own of (await loadReceived(sql)).filesBySender.values())
    senders.push(await describeSender(sql, own));
  return senders;
}

const asReported = ({ district, block, village, outcome, ...door }) => ({
  district,
  block,
  village,
  outcome,
  doors: 1,
  surveyor: door.surveyor_name,
  deviceTag: door.device_tag,
  lastSurveyedOn: door.visited_at.slice(0, 10),
});

const listAllReported = async (sql) => [
  ...(await listReported(sql)),
  ...(await listReceivedDoors(sql, await loadReceived(sql))).map(asReported),
];

/** Who has reported, and from whom something is lacking. */
export function createReporterService({ db }) {
  return {
    listSenders,
    listAllReported,
    withProblems: async () => (await db.read(listSenders)).filter(({ problem }) => problem),
    bySurveyor: () =>
      db.read(async (sql) =>
        reportersBySurveyor(await listAllReported(sql), await listSenders(sql)),
      ),
    byVillage: async () => reportersByVillage(await db.read(listAllReported)),
  };
}
