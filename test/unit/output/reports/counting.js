// The rules of counting, written again over a file's cells with none of the app's code.

export const isAged = (row, from, to) => Number(row.Age) >= from && Number(row.Age) <= to;

export const isOutOfSchool = (row) =>
  isAged(row, 6, 18) &&
  row.Status !== "Enrolled" &&
  !/completed class 12|another course/.test(row.Reason);

export const hasSpecialNeeds = (row) => row.CWSN === "Yes";

export const ageBandOf = (row) =>
  ["0-5", "6-10", "11-14", "15-18"].find((band) => isAged(row, ...band.split("-"))) ?? "19+";

export const folded = (name) => name.toLowerCase().replaceAll(" ", "");

export function totalsOf(rows) {
  const count = (isIn) => rows.filter(isIn).length;
  return {
    children: rows.length,
    enrolled: count((row) => row.Status === "Enrolled"),
    dropout: count((row) => row.Status === "Dropout"),
    neverEnrolled: count((row) => row.Status === "Never enrolled"),
    specialNeeds: count(hasSpecialNeeds),
    underSchoolAge: count((row) => row.Status === "Never enrolled" && isAged(row, 0, 5)),
    ofSchoolAge: count((row) => isAged(row, 6, 18)),
    outOfSchool: count(isOutOfSchool),
  };
}

export const idsOf = (rows) => rows.map(({ ChildID }) => ChildID).sort();
