import { RestoreScreen } from "../../src/components/account/RestoreScreen.js";

export default function RestoreOver() {
  return <RestoreScreen isSetUp />;
}
