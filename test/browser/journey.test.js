import Papa from "papaparse";
import XLSX from "xlsx";
import { browserForTests, exportFrom } from "../support/browserSuite.js";
import { aChild, fill, recordHousehold, startHousehold, unlock } from "../support/flows.js";

const { newUser } = browserForTests();

const DROPOUT = {
  "Education status": "Dropout",
  "Last class attended": "5",
  "Year of leaving": "2025",
  Reason: "Marriage",
};
const NEVER_ENROLLED = {
  "Education status": "Never enrolled",
  Reason: "Disability",
  "Special needs": true,
  "Disability type": "Low vision",
};

test("a new user goes from first run to both files, in three scripts, with a reload halfway through a child", async () => {
  const user = await newUser({ name: "அனிதா" });
  await startHousehold(user, { "Head of household": "सुनीता देवी", "Household number": "००७" }, [
    aChild("শ্যামল"),
  ]);
  await user.tap("Add child");
  await fill(user, { "Child's name": "முருகன்", "Date of birth": "0207" });
  await user.see("✓ Draft kept");

  await user.page.reload();
  await unlock(user);
  await user.tap(/^Continue/);
  expect(await user.valueOf("Date of birth")).toBe("02/07");
  await fill(user, {
    "Date of birth": "02/07/2012",
    Gender: "Male",
    ...DROPOUT,
    Save: true,
    "Mark complete": true,
    Done: true,
  });

  const family = {
    HeadName: "सुनीता देवी",
    HouseholdNo: "007",
    Block: "Kanke",
    SurveyorName: "அனிதா",
  };
  const rows = [
    { ...family, ChildName: "শ্যামল", DOB: "2017-03-04", Status: "Enrolled", Class: "3" },
    { ...family, ChildName: "முருகன்", DOB: "2012-07-02", Status: "Dropout", Reason: "Marriage" },
  ];
  const csv = await exportFrom(user, "CSV");
  expect(
    Papa.parse(csv.content.toString(), { header: true, skipEmptyLines: true }).data,
  ).toMatchObject(rows);
  const xlsx = await exportFrom(user, "Excel (xlsx)");
  expect(
    XLSX.utils.sheet_to_json(XLSX.read(xlsx.content).Sheets.Children, { raw: false }),
  ).toMatchObject(rows);
});

test("two surveyors' files reach a block officer, and that officer's file a district officer, with the same totals", async () => {
  async function seeTotals(user, counts) {
    const names = ["Enrolled", "Dropout", "Never enrolled", "Special needs", "Out of school"];
    for (const [place, name] of names.entries()) await user.seeControl(`${name}: ${counts[place]}`);
  }
  async function survey(children, counts) {
    const user = await newUser();
    await recordHousehold(user, {}, children);
    await seeTotals(user, counts);
    return exportFrom(user);
  }
  async function compile(area, files) {
    const user = await newUser({ role: "Compiling officer", area });
    await user.pickFiles("Import files", files);
    await user.tap("Back");
    await seeTotals(user, [2, 1, 1, 1, 2]);
    return exportFrom(user, "CSV");
  }

  const first = await survey(
    [aChild("Rupa"), aChild("Mamata", "02/07/2012", DROPOUT)],
    [1, 1, 0, 0, 1],
  );
  const second = await survey(
    [aChild("पूजा", "11/11/2016"), aChild("दीपा", "09/05/2015", NEVER_ENROLLED)],
    [1, 0, 1, 1, 1],
  );
  const block = await compile({ District: "Ranchi", Block: "Kanke" }, [first, second]);
  const district = await compile({ District: "Ranchi" }, [block]);

  expect(district.content).toEqual(block.content);
  expect(district.name).toMatch(/^survey_JH-RANCHI_[A-Z]{6}_\d{8}_\d{4}\.csv$/);
});
