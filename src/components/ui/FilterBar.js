import { useState } from "react";
import { useIsKeyboardOpen } from "../../hooks/useKeyboard.js";
import { useSheet } from "../../hooks/useSheet.js";
import { IconButton } from "./Button.js";
import { ChoiceSheet } from "./ChoiceSheet.js";
import { TopBar } from "./Header.js";
import { Fill, Row } from "./Layout.js";
import { Chip, Pill, PillStrip } from "./Pill.js";
import { SearchBox } from "./SearchBox.js";

const ANY = { code: null, label: "All" };

/**
 * A list's search box and Filters button, over its `pills` and a chip for each filter that is `on`.
 * Each of `filters` is `{ title, shown, getOptions, onChoose }`, and `onChoose(null)` clears it.
 */
export function FilterBar({ searchLabel, onSearch, filters = [], pills, on = [] }) {
  const [hasFocus, setHasFocus] = useState(false);
  const isSearching = useIsKeyboardOpen() && hasFocus;
  const [menu, choices] = [useSheet(), useSheet()];
  const open = async (filter) =>
    choices.open({ ...filter, options: [ANY, ...(await filter.getOptions())] });
  return (
    <TopBar>
      <Row paddingHorizontal="$gutter" gap={8}>
        <Fill>
          <SearchBox
            inset={0}
            label={searchLabel}
            onChange={onSearch}
            onFocus={() => setHasFocus(true)}
            onBlur={() => setHasFocus(false)}
          />
        </Fill>
        {filters.length > 0 && (
          <IconButton
            icon="options"
            label="Filters"
            kind={on.length > 0 ? "outline" : "neutral"}
            onPress={menu.open}
          />
        )}
      </Row>
      {!isSearching && (
        <PillStrip key={on.length}>
          {on.map(({ label, onRemove }) => (
            <Chip
              key={label}
              label={`${label}  ×`}
              spokenAs={`Remove filter: ${label}`}
              onPress={onRemove}
            />
          ))}
          {pills}
        </PillStrip>
      )}
      {menu.shown && (
        <ChoiceSheet
          title="Filters"
          searchable={false}
          options={filters.map((filter) => ({
            code: filter.title,
            label: filter.title,
            hint: filter.shown,
            filter,
          }))}
          onChoose={({ filter }) => open(filter)}
          onClose={menu.close}
        />
      )}
      {choices.shown && (
        <ChoiceSheet
          title={choices.shown.title}
          options={choices.shown.options}
          value={
            choices.shown.options.find(({ label }) => label === choices.shown.shown)?.code ?? null
          }
          onChoose={(option) => choices.shown.onChoose(option === ANY ? null : option)}
          onClose={choices.close}
        />
      )}
    </TopBar>
  );
}

/** Pills of which one is chosen, for a `FilterBar`. */
export const pillsOf = (options, value, onChange) =>
  options.map(({ code, label }) => (
    <Pill key={code} small label={label} chosen={code === value} onPress={() => onChange(code)} />
  ));
