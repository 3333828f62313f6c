import fs from "node:fs";
import path from "node:path";
import { Linter } from "eslint";

const PAGE = fs.readFileSync("docs/rules.md", "utf8");

const FILES = new Map(
  Array.from(PAGE.matchAll(/^\[(.+)\]: (.+)$/gm), ([, name, to]) => [name, path.join("docs", to)]),
);

/** A cell reads: [file] “title”, “title”; [file] “title” */
const TESTS_CELL = /^(\[[\w/]+\] “[^”]+”(, “[^”]+”)*(; |$))+$/;

const ROWS = PAGE.split(/\r?\n/)
  .filter((line) => line.startsWith("|"))
  .map((line) => line.split("|").map((cell) => cell.trim()))
  .map(([, rule, tests = ""]) => ({ rule, tests }))
  .filter(({ rule }) => !/^(Rule|-+)$/.test(rule));

const NAMED = ROWS.flatMap(({ tests }) => [...tests.matchAll(/\[([\w/]+)\]([^[]*)/g)]).flatMap(
  ([, file, titles]) => Array.from(titles.matchAll(/“(.+?)”/g), ([, title]) => ({ file, title })),
);

const TITLES = [
  "CallExpression[callee.name=/^(test|describe)$/]",
  "CallExpression[callee.callee.property.name='each']",
  // In a table of cases, the first value goes into the title.
  "ArrayExpression > ArrayExpression",
].map((parent) => `${parent} > Literal:first-child`);

function titlesIn(file) {
  const titles = [];
  const gather = { create: () => ({ [TITLES.join()]: ({ value }) => titles.push(String(value)) }) };
  new Linter().verify(fs.readFileSync(file, "utf8"), {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { titles: { rules: { gather } } },
    rules: { "titles/gather": "error" },
  });
  return titles;
}

test("every rule names a test", () => {
  expect(ROWS).not.toEqual([]);
  expect(ROWS.filter(({ tests }) => !TESTS_CELL.test(tests))).toEqual([]);
});

test("every link is used, and leads to a test file", () => {
  expect(new Set(NAMED.map(({ file }) => file))).toEqual(new Set(FILES.keys()));
  const isTest = (file) => file.endsWith(".test.js") && fs.existsSync(file);
  expect([...FILES.values()].filter((file) => !isTest(file))).toEqual([]);
});

test("every title is in its file", () => {
  const titles = new Map(Array.from(FILES, ([name, file]) => [name, titlesIn(file)]));
  const exists = ({ file, title }) => titles.get(file)?.some((whole) => whole.includes(title));
  expect(NAMED.filter((named) => !exists(named))).toEqual([]);
});
