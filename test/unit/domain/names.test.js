import { foldName } from "../../../src/domain/names.js";

test.each([
  ["Ward No. 4", "ward no 4", "WARD-NO:४"],
  ["D'Mello", "D’Mello", "dʼ mello", "DMello"],
  ["Bimal  Oraon", "Bimal\u200D Oraon", "bimaloraon"],
  ["फ़िरोज़", "फिरोज", "\u095Eिरो\u095B"],
  ["അവൻ", "അവന്\u200D"],
])("%s reads the same as its other spellings", (name, ...others) => {
  expect(others.map(foldName)).toEqual(others.map(() => foldName(name)));
});

test.each([
  ["Ward 1-2", "Ward 12"],
  ["कमल", "कमला"],
])("%s is not %s", (one, other) => {
  expect(foldName(one)).not.toBe(foldName(other));
});
