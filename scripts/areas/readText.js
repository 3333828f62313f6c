import fs from "node:fs";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

export const readText = (file) => legacyHookDecode(fs.readFileSync(file));
