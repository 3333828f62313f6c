import { TopBar } from "./Header.js";
import { Column } from "./Layout.js";
import { PillGroup } from "./Pill.js";

/** A choice of views, right under the header. */
export const Tabs = (pills) => (
  <TopBar>
    <Column paddingHorizontal="$gutter" paddingVertical={4}>
      <PillGroup {...pills} />
    </Column>
  </TopBar>
);
