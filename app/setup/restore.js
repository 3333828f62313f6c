export { RestoreScreen as default } from "../../src/components/account/RestoreScreen.js";
