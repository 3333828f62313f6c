import { FlashList } from "@shopify/flash-list";
import { styled } from "@tamagui/core";
import { useMemo, useState } from "react";
import { ScrollView } from "react-native";
import { foldName } from "../../domain/names.js";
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
  const wanted = foldName(search);
  const found = folded.filter(({ text }) => text.includes(wanted));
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
  const folded = useMemo(
    () => options.map((option) => ({ option, text: foldName(option.label + (option.hint ?? "")) })),
    [options],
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
          <FlashList
            ref={list}
            data={matching(folded, search)}
            renderItem={({ item }) => draw(item)}
            maintainVisibleContentPosition={{ disabled: true }}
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
