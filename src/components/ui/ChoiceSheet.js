import { styled } from "@tamagui/core";
import { useMemo, useState } from "react";
import { FlatList, ScrollView } from "react-native";
import { foldName, searchWordsOf } from "../../domain/names.js";
import { useTopOnChange } from "../../hooks/useTopOnChange.js";
import { orderedFirst } from "../../utils/orderedFirst.js";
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
function matching(folded, search) {
  const [wanted, words] = [foldName(search), searchWordsOf(search)];
  const found = folded.filter(({ text }) => words.every((word) => text.includes(word)));
  return orderedFirst(found, ({ text }) => text.startsWith(wanted)).map(({ option }) => option);
}

/** Chooses one of `options`: `[{ code, label, hint }]`. */
export function ChoiceSheet({
  title,
  options,
  value,
  searchable = options.length >= SEARCHABLE_FROM,
  footer,
  onChoose,
  onClose,
}) {
  const [search, setSearch] = useState("");
  const isSearched = search !== "";
  // Not before the first letter, so that a long list opens as quickly as a short one.
  const folded = useMemo(
    () =>
      isSearched &&
      options.map((option) => ({ option, text: foldName(`${option.label} ${option.hint ?? ""}`) })),
    [options, isSearched],
  );
  const list = useTopOnChange(search);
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
          <FlatList
            ref={list}
            data={folded ? matching(folded, search) : options}
            renderItem={({ item }) => draw(item)}
            keyExtractor={(_option, at) => String(at)}
            initialNumToRender={24}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title="Nothing matches"
                text={search ? "Try fewer letters, or another spelling." : "This list is empty."}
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
