import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { EVERY_ROW } from "../src/config/limits.js";
import { CUT_SHORT } from "../src/formats/importReport.js";
import { createServices } from "../src/services/index.js";
import { createNodeDevice } from "../test/stand-ins/node/index.js";
import { setUpLogin, TEST_LOGINS } from "./logins.js";

const USAGE =
  "Usage: node dev/compile.js FILE... [--data FOLDER] [--accept-all] [--drop-missing] [--out FILE.csv|FILE.xlsx] [--json]";

function readArguments() {
  const [text, flag] = [{ type: "string" }, { type: "boolean" }];
  const options = { out: text, data: text, json: flag, "accept-all": flag, "drop-missing": flag };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const format = values.out && path.extname(values.out).slice(1).toLowerCase();
  if (
    (positionals.length === 0 && !values.data) ||
    (values.out && format !== "csv" && format !== "xlsx")
  )
    throw new Error(USAGE);
  const picked = positionals.map((uri) => ({
    name: path.basename(uri),
    uri,
    size: fs.statSync(uri).size,
  }));
  return { ...values, format, picked };
}

async function resultOf({ receivedFiles }, seq) {
  const { fileName, accepted, duplicates, changed, reasons, refusal, cutShort } =
    await receivedFiles.get(seq);
  const rejected = [];
  for (const { reason } of reasons) {
    for (const [line] of await receivedFiles.rejections(EVERY_ROW, { seq, reason }))
      rejected.push({ line, reason });
  }
  rejected.sort((a, b) => a.line - b.line);
  if (cutShort) console.error(`${fileName}: ${CUT_SHORT}`);
  return { name: fileName, accepted, duplicates, changed, rejected, refused: refusal };
}

async function duplicateIds({ possibleDuplicates }) {
  await possibleDuplicates.search();
  return (await possibleDuplicates.list(EVERY_ROW)).map(({ first, second }) => [
    first.ChildID,
    second.ChildID,
  ]);
}

function printInWords(files, totals, { changed: changes, removed, missing }) {
  for (const { name, accepted, duplicates, changed, rejected, refused } of files) {
    const counts = `${accepted} accepted, ${duplicates} duplicates (${changed} changed), ${rejected.length} rejected`;
    console.log(`${name}: ${refused ? `refused. ${refused}` : counts}`);
    for (const { line, reason } of rejected) console.log(`  line ${line}: ${reason}`);
  }
  console.table(totals);
  console.log(`Waiting: ${changes} changed, ${removed} removed, ${missing} missing`);
}

async function compile(services, { picked, out, format, json, ...flags }) {
  const files = [];
  for (const seq of await services.imports.addFiles(picked))
    files.push(await resultOf(services, seq));
  if (flags["accept-all"]) await services.decisions.acceptAll();
  if (flags["drop-missing"]) await services.decisions.accept({ kind: "missing" });
  const { changed, removed, missing } = await services.decisions.waiting();
  const waiting = { changed, removed, missing };
  const totals = (await services.compile.blocks()).map(
    ({ district, block, enrolled, dropout, neverEnrolled, specialNeeds, outOfSchool }) => ({
      district,
      block,
      enrolled,
      dropout,
      neverEnrolled,
      specialNeeds,
      outOfSchool,
    }),
  );

  if (json)
    console.log(
      JSON.stringify({ files, totals, waiting, possibleDuplicates: await duplicateIds(services) }),
    );
  else printInWords(files, totals, waiting);
  if (files.some(({ refused }) => refused)) process.exitCode = 1;
  if (out) fs.copyFileSync((await services.exports.create({ format })).uri, out);
}

/** The folder stands for the officer's phone, keystore and all, so it protects nothing. */
async function compileIn(folder, options) {
  const keystore = path.join(folder, "keystore.json");
  const device = createNodeDevice({ folder });
  if (fs.existsSync(keystore)) {
    for (const [name, secret] of JSON.parse(fs.readFileSync(keystore, "utf8")))
      await device.secrets.set(name, secret);
  }
  const services = createServices(device);
  try {
    const { isSetUp, loss } = await services.session.start();
    if (loss) throw new Error(`The data in ${folder} cannot be opened.`);
    if (!isSetUp) await setUpLogin(services, TEST_LOGINS.officer);
    fs.writeFileSync(keystore, JSON.stringify([...device.secrets.entries]), { mode: 0o600 });
    await compile(services, options);
  } finally {
    await services.session.close();
  }
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "dehleez-compile-"));
try {
  const options = readArguments();
  await compileIn(path.resolve(options.data ?? scratch), options);
} catch (error) {
  console.error(error.message);
  process.exitCode ||= 2;
} finally {
  fs.rmSync(scratch, { recursive: true });
}
