import { EVERY_ROW } from "../../src/config/limits.js";
import { sendersTo } from "./model.js";
import { noteEvent } from "./sending.js";
import { checkTotals } from "./totals.js";

const DECISIONS = {
  async leaveOut({ random }, { services, year }) {
    const rows = await services.lists.page(EVERY_ROW, {});
    if (rows.length === 0) return;
    const [kind, column] = random.pick([
      ["child", "ChildID"],
      ["household", "HouseholdID"],
    ]);
    const id = random.pick(rows)[column];
    await services.decisions.leaveOut({ kind, id });
    year.leftOut.add(id);
  },

  async countAgain(_world, { services: { decisions }, year }) {
    const decision = (await decisions.list(EVERY_ROW)).find(({ kind }) =>
      kind.startsWith("leave_out"),
    );
    if (!decision) return;
    await decisions.takeBack(decision);
    year.leftOut.delete(
      decision.row[decision.kind === "leave_out_child" ? "ChildID" : "HouseholdID"],
    );
  },

  /** The officer rings the sender about each. */
  async answerMissing(world, officer) {
    const { decisions } = officer.services;
    for (const { row } of await decisions.questions(EVERY_ROW, { kind: "missing" })) {
      const isDeleted = sendersTo(world, officer).some(({ year }) => year.dropped.has(row.ChildID));
      await decisions[isDeleted ? "accept" : "decline"]({ kind: "missing", childId: row.ChildID });
      if (!isDeleted) officer.year.keptThoughMissing.add(row.ChildID);
    }
  },

  async takeBackAnAcceptance(_world, { services: { decisions } }) {
    const decision = (await decisions.list(EVERY_ROW)).find(({ kind }) =>
      kind.startsWith("accept"),
    );
    if (decision) await decisions.takeBack({ batch: decision.batch });
  },

  async undo(world, { services, year }) {
    const files = await services.receivedFiles.list();
    if (files.length === 0) return;
    const { seq, fileName } = world.random.pick(files);
    await services.imports.undo(seq);
    year.received.splice(
      year.received.findIndex(({ name }) => name === fileName),
      1,
    );
    const known = new Set(
      year.received.flatMap(({ rows }) => rows.flatMap(({ id, householdId }) => [id, householdId])),
    );
    year.leftOut = new Set([...year.leftOut].filter((id) => known.has(id)));
    noteEvent(world, "undone");
  },
};

export async function decideSome(world, officer) {
  world.pass();
  await world.random.pick(Object.values(DECISIONS))(world, officer);
  await officer.services.decisions.acceptAll();
  await checkTotals(world, officer);
}
