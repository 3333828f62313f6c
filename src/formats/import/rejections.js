const NOT_A_DATE = "is not a valid date.";
const LOST_SCRIPT = "has ??? where a spreadsheet lost its letters. Ask for the original file.";

/** Why a row is left out. Rows are grouped by these sentences, so none holds a value. */
export const REJECTIONS = {
  cutShort: "The file is cut short in the middle of this row.",
  tooFewCells: "The row has too few cells.",
  tooManyCells: "The row has too many cells.",
  noChildName: "The row has no child's name.",
  unfitAge: "The age is more than a year from what the date of birth (DOB) gives.",
  bornInFuture: "The date of birth (DOB) is in the future.",
};

/** For a date that can be read in two ways. */
export const DATE_DOUBTS = {
  unsettled: "No date in the file shows whether the day or the month comes first.",
  conflict: "Dates in the file conflict: some have the day first and some the month.",
  yearFirst: "The date could start with its year or with its day or month.",
};

/** The columns that a row cannot do without. Any other keeps a value that it does not know. */
export const COLUMN_REJECTIONS = {
  HouseholdID: "The row has no HouseholdID.",
  ChildID: "The row has no ChildID.",
  Block: "The row has no block.",
  HeadName: `The head of household's name ${LOST_SCRIPT}`,
  ChildName: `The child's name ${LOST_SCRIPT}`,
  Gender: "The gender is not Male, Female or Transgender.",
  DOB: `The date of birth (DOB) ${NOT_A_DATE}`,
  Status: "The status is not Enrolled, Dropout or Never enrolled.",
  CWSN: "Special needs (CWSN) is not Yes or No.",
  SurveyedAt: `The time of the survey (SurveyedAt) ${NOT_A_DATE}`,
};
