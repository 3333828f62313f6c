export { ChildList as default } from "../../../src/components/children/ChildList.js";
