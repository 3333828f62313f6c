import { FlashList } from "@shopify/flash-list";
import { styled } from "@tamagui/core";
import { useState } from "react";
import { ScrollView } from "react-native";
import { foldName } from "../utils/text.js";
import { EmptyState } from "./EmptyState.js";
import { Icon } from "./Icon.js";
import { Fill, Row } from "./Layout.js";
import { SearchBox } from "./SearchBox.js";
import { Sheet } from "./Sheet.js";
import { Tappable } from "./Tappable.js";
import { Text } from "./Text.js";

const SEARCHABLE_FROM = 9;

const Line = styled(Row, {
  minHeight: "$touch",
  paddingHorizontal: "$gutter",
  paddingVertical: 8,
  borderBottomWidth: 1,
  borderColor: "$hairline",
  variants: { chosen: { true: { backgroundColor: "$blueTint" } } },
});

const Option = ({ option: { label, hint }, chosen, onPress }) => (
  <Tappable
    role="radio"
    label={hint ? `${label}, ${hint}` : label}
    aria-checked={chosen}
    onPress={onPress}
  >
    <Line chosen={chosen}>
      <Fill>
        <Text>{label}</Text>
        {Boolean(hint) && <Text kind="meta">{hint}</Text>}
      </Fill>
      {chosen && <Icon name="checkmark" hue="blue" />}
    </Line>
  </Tappable>
);

/** Names that start with the search come first: "Ho" before "Bhotia". */
function matching(options, search) {
  const wanted = foldName(search);
  if (!wanted) return options;
  const starts = ({ label }) => foldName(label).startsWith(wanted);
  const found = options.filter(({ label, hint = "" }) => foldName(label + hint).includes(wanted));
  return [...found.filter(starts), ...found.filter((option) => !starts(option))];
}

/** Chooses one of `options`: `[{ code, label, hint }]`. */
export function OptionSheet({
  title,
  options,
  value,
  searchable = options.length >= SEARCHABLE_FROM,
  footer,
  onChoose,
  onClose,
}) {
  const [search, setSearch] = useState("");
  const draw = (option, key) => (
    <Option
      key={key}
      option={option}
      chosen={option.code === value}
      onPress={() => {
        onClose();
        return onChoose(option);
      }}
    />
  );
  return (
    <Sheet title={title} tall={searchable} footer={footer} onClose={onClose}>
      {searchable ? (
        <>
          <SearchBox label="Search" onChange={setSearch} />
          <FlashList
            data={matching(options, search)}
            renderItem={({ item }) => draw(item)}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title="Nothing matches"
                text="Try fewer letters, or another spelling."
              />
            }
          />
        </>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">{options.map(draw)}</ScrollView>
      )}
    </Sheet>
  );
}
