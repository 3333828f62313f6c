import { findProfile, setActiveArea, updateProfile } from "../../db/account/profile.js";
import { accessSchema } from "../../domain/schemas/access.js";
import { parseOrRefuse } from "../../domain/schemas/rules.js";

export function createProfileService({ db, access }) {
  return {
    get: () => db.read(findProfile),

    /** Changing the role takes `currentPin`, and deletes nothing. */
    async edit({ currentPin = "", ...answers }) {
      const details = parseOrRefuse(accessSchema("profile"), answers);
      if (details.role !== (await db.read(findProfile)).role) await access.checkPin(currentPin);
      await db.write((sql) => updateProfile(sql, details));
    },

    chooseArea: (area) => db.write((sql) => setActiveArea(sql, area)),
  };
}
