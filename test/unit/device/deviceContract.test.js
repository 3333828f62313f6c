import { CONTRACT } from "../../contract/index.js";
import { freshPhone } from "../../support/phone.js";

test.each(CONTRACT)("Node's $part: $name", ({ expectOf }) => expectOf(freshPhone().device));
