import { ageOn } from "../../../src/domain/age.js";
import {
  ageSchema,
  birthDateProblem,
  firstOfJanuaryAtAge,
  withSlashes,
} from "../../../src/domain/schemas/birthDate.js";
import { NEVER_ENROLLED, problemsOf, TODAY } from "../survey/answers.js";
import { expectRefusal, surveyor } from "../survey/surveyor.js";

test.each([
  ["05/01/2027", undefined],
  ["06/01/2027", "invalid"],
  ["06/01/2008", undefined],
  ["05/01/2008", "invalid"],
  ["4/3/2015", undefined],
  ["29/02/2016", undefined],
  ["29/02/2015", "invalid"],
  ["31/04/2015", "invalid"],
  ["03/13/2015", "invalid"],
  ["00/01/2015", "invalid"],
  ["01/01/0000", "invalid"],
  ["01/01/0015", "invalid"],
  ["04/03/15", "partial"],
  ["", "missing"],
])("on 5 January 2027 the problem with %j is %s", (typed, kind) => {
  expect(birthDateProblem(typed, TODAY).code).toBe(kind);
});

test.each([
  ["2027-02-28", 18],
  ["2027-03-01", 19],
  ["2024-02-28", 15],
  ["2024-02-29", 16],
])("on %s a child born on 29 February 2008 is %i", (day, age) => {
  expect(ageOn("2008-02-29", day)).toBe(age);
});

test("eight digits get their slashes, and are never invalid on the way", () => {
  let typed = "";
  for (const digit of "०४०३२०१५") {
    typed = withSlashes(typed + digit);
    expect(birthDateProblem(typed, TODAY).code).not.toBe("invalid");
  }
  expect(typed).toBe("04/03/2015");
});

test.each([
  ["04032015", "04/03/2015"],
  ["4.3.2015", "4/3/2015"],
  [" 04 - 03 - 2015", "04/03/2015"],
  ["04/03/20159", "04/03/2015"],
  ["0403/2015", "04/03/2015"],
  ["04/032015", "04/03/2015"],
  ["04//2015", "04//2015"],
  ["04/", "04/"],
  ["04", "04"],
])("%j is shown as %j", (typed, shown) => {
  expect(withSlashes(typed)).toBe(shown);
});

test.each(["2027-01-01", "2027-12-31", "2028-02-29"])(
  "on %s, a date not known gives the age that was asked for",
  (today) => {
    for (let age = 0; age <= 18; age++) {
      const dob = firstOfJanuaryAtAge(age, today);
      expect([dob.slice(5), ageOn(dob, today)]).toEqual(["01-01", age]);
    }
  },
);

test("that age is 0 to 18", () => {
  const kinds = ["0", "१८", "19", "-1", ""].map((age) => problemsOf(ageSchema, { age }).age);
  expect(kinds).toEqual([undefined, undefined, "invalid", "invalid", "missing"]);
});

test.each(["2027-01-06T00:30:00+05:30", "2027-01-06T00:30:00+13:00", "2027-01-06T23:30:00-03:30"])(
  "at %s, today is the phone's own day",
  async (now) => {
    const { completed, addChild, households, householdList } = await surveyor({ now });
    const id = await completed({}, [
      { ...NEVER_ENROLLED, dob: "06/01/2027" },
      { dob: "07/01/2008" },
    ]);
    await expectRefusal(addChild(id, { dob: "06/01/2008" }), "invalid", "This date gives 19");
    await expectRefusal(addChild(id, { dob: "07/01/2027" }), "invalid", "future");

    const times = { createdAt: now, updatedAt: now };
    expect(await households.get(id)).toMatchObject({
      ...times,
      completedAt: now,
      children: [
        { ...times, dob: "2027-01-06", ageYears: 0 },
        { dob: "2008-01-07", ageYears: 18 },
      ],
    });
    expect((await householdList.overview()).completedToday).toBe(1);
  },
);
