import { aChild, fill } from "../support/flows.js";
import { openApp } from "../support/screenUser.js";
import { storedHouseholds, surveyorWith } from "../support/seeded.js";

test("the district picker is searched, and shows each district's state", async () => {
  const user = await openApp(await surveyorWith([]));
  for (const name of [/Change area$/, /^District: /]) await user.tap(name);
  await user.type("Search", "bilaspur");

  expect(user.optionsOf("District").sort()).toEqual([
    "Bilaspur, Chhattisgarh",
    "Bilaspur, Himachal Pradesh",
  ]);
  await user.seeControl("Not listed? Type it");
});

test("the special-needs switch brings up its three questions, and their answers are stored", async () => {
  const phone = await surveyorWith([{ state: "draft", children: [] }]);
  const user = await openApp(phone);
  for (const name of [/^Continue/, "Add child"]) await user.tap(name);
  await fill(user, aChild("Rupa"));
  await user.seeNo(/Disability type|Certificate held|Receiving support/);

  await fill(user, {
    "Special needs": true,
    "Disability type": "Low vision",
    "Certificate held": "Yes",
    "Receiving support": "No",
    Save: true,
  });
  expect((await storedHouseholds(phone))[0].children).toMatchObject([
    { isCwsn: true, disabilityType: "low_vision", hasCertificate: true, receivingSupport: false },
  ]);
});

test("a village typed before is a chip, and brings chips for its own habitations", async () => {
  const user = await openApp(
    await surveyorWith([
      { village: "Dubra", habitation: "Hat Tala" },
      { village: "Rakhera", habitation: "Majhi Tola" },
    ]),
  );
  for (const name of ["New household", "Dubra"]) await user.tap(name);
  expect(user.labelsLike(/Hat Tala|Majhi Tola/)).toEqual(["Hat Tala"]);
  await user.tap("Hat Tala");

  expect(await user.valueOf("Village or ward")).toBe("Dubra");
  expect(await user.valueOf("Habitation")).toBe("Hat Tala");
});

test("a long list opens with the most used options first", async () => {
  const spoken = ["tamil", "urdu", "urdu"].map((motherTongue) => ({ motherTongue }));
  const user = await openApp(await surveyorWith(spoken));
  for (const name of ["New household", "Mother tongue: Choose"]) await user.tap(name);

  expect(user.optionsOf("Mother tongue").slice(0, 2)).toEqual(["Urdu", "Tamil"]);
});
