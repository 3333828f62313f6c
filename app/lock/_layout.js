export { PlainStack as default } from "../../src/components/shell/PlainStack.js";
