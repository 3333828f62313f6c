import { useState } from "react";
import { useIsKeyboardOpen } from "../../hooks/useKeyboard.js";
import { TopBar } from "./Header.js";
import { SearchBox } from "./SearchBox.js";

/** A list's strips of pills over its search box. They give way to the results while a search is typed. */
export function FilterBar({ searchLabel, onSearch, children }) {
  const [hasFocus, setHasFocus] = useState(false);
  const isSearching = useIsKeyboardOpen() && hasFocus;
  return (
    <TopBar>
      {!isSearching && children}
      <SearchBox
        label={searchLabel}
        onChange={onSearch}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
      />
    </TopBar>
  );
}
