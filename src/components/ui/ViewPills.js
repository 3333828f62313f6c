import { TopBar } from "./Header.js";
import { PillGroup } from "./Pill.js";

/** A choice of views, right under the header. */
export const ViewPills = (pills) => (
  <TopBar paddingHorizontal="$gutter">
    <PillGroup {...pills} />
  </TopBar>
);
