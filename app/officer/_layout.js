export { PlainStack as default } from "../../src/components/PlainStack.js";
