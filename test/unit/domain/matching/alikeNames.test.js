import fc from "fast-check";
import { areAlikeNames, readName } from "../../../../src/domain/matching/alikeNames.js";

const bothWays = (a, b) => [
  areAlikeNames(readName(a), readName(b)),
  areAlikeNames(readName(b), readName(a)),
];

// Both tables are model-labelled.
test.each([
  ["POOJA  KUMARI", "puja kumari"],
  ["Laxmi Mahato", "Lakshmi Mahto"],
  ["Md. Sujit", "Mohammad Sujeet"],
  ["Tapan Mandal", "Topon Mondol"],
  ["Vijay", "Bijoy"],
  ["Maria D'Souza", "María Dsouza"],
  ["Phulmani Soren", "Ful Mani"],
  ["Raj Kumar Das", "Rajkumar"],
  ["Om Prakash Yadav", "OmPrakashYadav"],
  ["Sneha Patil", "Patil, Sneha"],
  ["Sneha", "Patil Sneha"],
  ["Rupa Kumari", "Km. Rupa Gorai"],
  ["R. Kavitha", "Kavita R"],
  ["R. Das", "Ratan Das"],
  ["Sumitra", "Sumitar"],
  ["Sumitra", "Sumtra"],
  ["Sumitra", "Sumittra"],
  ["Sumitra", "Sumutra"],
  ["Basanti", "Badanti"],
  ["सुनीता कुमारी", "सुनिता"],
  ["\u095eरहान", "फरहान"],
  ["शांति", "शान्ती"],
  ["लक्\u200dष्मी", "Laxmi"],
  ["সুজিৎ মণ্ডল", "Sujit Mondal"],
  ["மீனா", "மினா"],
  ["ਮਨਿੰਦਰ ਕੌਰ", "Maninder"],
  ["അരുൺ", "Arun"],
  ["శ్రీనివాస్", "ಶ್ರೀನಿವಾಸ"],
  ["مُحَمَّد علی", "محمد علی"],
  ["ᱥᱚᱢᱟᱭ ᱢᱩᱨᱢᱩ", "ᱥᱚᱢᱟᱭ"],
])("%s and %s are alike", (a, b) => {
  expect(bothWays(a, b)).toEqual([true, true]);
});

test.each([
  ["Rina Das", "Mina Das"],
  ["Rina Das", "Rita Das"],
  ["Ram Kumar", "Shyam Kumar"],
  ["Arun Roy", "Varun Roy"],
  ["Sonu", "Soni"],
  ["Ramesh Mahato", "Rajesh Mahato"],
  ["Rajesh Mahato", "Rakesh Mahato"],
  ["Ramesh Mahato", "Ramesh Soren"],
  ["Md Imran", "Md Irfan"],
  ["Sai Priya", "Sai Sudha"],
  ["K. Murugan", "S. Murugan"],
  ["S. Das", "Ratan Das"],
  ["Smt Das", "Ratan Das"],
  ["Baby 1", "Baby 2"],
  ["सीता कुमारी", "गीता कुमारी"],
  ["রুমা", "ঝুমা"],
  ["--", ".."],
])("%s and %s are not alike", (a, b) => {
  expect(bothWays(a, b)).toEqual([false, false]);
});

test("a name with any other characters in it is alike to itself", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(bothWays(`Rupa ${text}`, ` Rupa  ${text} `)).toEqual([true, true]);
    }),
    { seed: 6, numRuns: 500 },
  );
});
