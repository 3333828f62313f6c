export { Report as default } from "../../../src/components/reports/Report.js";
