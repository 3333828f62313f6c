import fs from "node:fs";
import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import { rowsOf } from "../../../../dev/sample/rows.js";
import { HEADER } from "../../../../src/domain/columns.js";
import { phoneOf } from "../../../support/phone.js";
import { cellsOf, exportOf, receive, record, textOf, workbookOf } from "./exporting.js";

const VISIBLE = [
  ...`=+-@'",;&<>?_%\\*[`,
  ..."'= '' ??? &amp; &#10; ]]> </v> <row><c _x000D_ _x005F_ _xA_ $& $1 $' %s %d".split(" "),
  ..."007 12.0 1,204 1e5 N/A null TRUE sep=; Other: 04/03/2015 सुनीता முருகன் শ্যামল é 𑄌 😀".split(
    " ",
  ),
];
const INVISIBLE = [..."\0\x01\t\n\v\r\x1A\x1F\x7F\x85 \xA0\u0301\u200B\u200D\u2028\uFEFF", "\r\n"];

const textFrom = (pieces) => fc.string({ unit: fc.constantFrom(...pieces), maxLength: 5 });
const anything = textFrom([...VISIBLE, ...INVISIBLE]);
const nameFrom = (text) => fc.tuple(text, text).map((ends) => ends.join("Ab"));
const childName = nameFrom(anything).filter((name) => !name.replaceAll("\0", "").includes("???"));

const HOUSEHOLD_TEXTS = [
  "village",
  "habitation",
  "householdNo",
  "headName",
  "religionOther",
  "communityOther",
  "motherTongueOther",
];
const TEXTS = {
  ...Object.fromEntries(HOUSEHOLD_TEXTS.map((field) => [field, anything])),
  name: childName,
  schoolName: nameFrom(anything),
};

// One awkward cell in a plain row matters as much as many, since plain rows take a shorter way.
const draft = fc.oneof(
  fc.record(TEXTS),
  ...Object.entries(TEXTS).map(([field, text]) => fc.record({ [field]: text })),
);

const survey = fc.record({
  drafts: fc.array(draft, { minLength: 40, maxLength: 40 }),
  surveyorName: fc.oneof(fc.constant("Anima Roy"), nameFrom(anything)),
  blockName: fc.oneof(fc.constant("Hura"), nameFrom(textFrom(VISIBLE))),
});

async function surveyorWith({ drafts, surveyorName, blockName }) {
  const area = { districtCode: "d", districtName: "Purulia", blockCode: "b", blockName };
  const phone = await phoneOf("surveyor", { profile: { name: surveyorName }, area });
  const profile = await phone.services.profile.get();
  const others = { religion: "other", community: "other", motherTongue: "other" };
  const rows = [HEADER];
  for (const { name = "Rupa", schoolName = "Dubra School", ...typed } of drafts) {
    const id = await record(phone, {
      ...others,
      ...typed,
      isDraft: true,
      children: [{ name, schoolName }],
    });
    const stored = await phone.services.households.get(id);
    const headName = stored.headName.includes("???")
      ? stored.headName.replace(/\?(?=\?)/g, "? ")
      : stored.headName;
    rows.push(...rowsOf({ ...stored, headName, surveyorName: profile.name }));
  }
  return { ...phone, rows };
}

// The officer spells villages that read the same in one way, so here each has a number of its own.
const ofDistinctVillages = survey.map((given) => ({
  ...given,
  drafts: given.drafts.map(({ village = "", ...typed }, at) => ({
    ...typed,
    village: `${village}v${at}v${village}`,
  })),
}));

const forAnySurvey = (seed, check, surveys = survey) =>
  fc.assert(
    fc.asyncProperty(surveys, async (given) => check(await surveyorWith(given), given)),
    { seed, numRuns: 5, endOnFailure: true },
  );

test("papaparse reads every cell as typed, behind a guard where a spreadsheet would run it", () =>
  forAnySurvey(1, async (phone) => {
    const guarded = (cell) => (/^'*[=+\-@\t\r]/.test(cell) ? `'${cell}` : cell);
    expect(cellsOf(await exportOf(phone))).toEqual(phone.rows.map((cells) => cells.map(guarded)));
  }));

test("SheetJS reads every cell as typed, from sheets that hold nothing that XML forbids", () =>
  forAnySurvey(2, async (phone, { blockName }) => {
    const file = await exportOf(phone, { format: "xlsx" });

    expect(cellsOf(file)).toEqual(phone.rows);
    expect(workbookOf(file).Sheets.Summary.B11.v).toBe(blockName);
    for (const part of Object.values(unzipSync(fs.readFileSync(file.uri))))
      expect(strFromU8(part)).not.toMatch(
        /[\0-\x08\v\f\x0E-\x1F]|]]>|&(?!amp;|lt;|gt;|quot;|apos;)|<v>[^<]*<(?!\/v>)/,
      );
  }));

test("an exported file imports whole, and the officer's export of it is the same file", () =>
  forAnySurvey(
    3,
    async (phone, { drafts }) => {
      const sent = await exportOf(phone);
      const officer = await phoneOf("officer");

      expect(await receive(officer, textOf(sent))).toMatchObject({
        refusal: null,
        accepted: drafts.length,
        reasons: [],
      });
      expect(textOf(await exportOf(officer))).toBe(textOf(sent));
      expect(cellsOf(await exportOf(officer, { format: "xlsx" }))).toEqual(phone.rows);

      const fromWorkbook = await phoneOf("officer");
      await receive(fromWorkbook, fs.readFileSync((await exportOf(phone, { format: "xlsx" })).uri));
      expect(textOf(await exportOf(fromWorkbook))).toBe(textOf(sent));
    },
    ofDistinctVillages,
  ));
