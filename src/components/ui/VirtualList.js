import { FlashList } from "@shopify/flash-list";
import { View } from "@tamagui/core";
import { useTopOnChange } from "../../hooks/useTopOnChange.js";
import { Column } from "./Layout.js";
import { Loaded } from "./Loaded.js";

const PADDING = { padding: 16 };
// A list should show what was just put at its top, where FlashList would hold the old top in view.
const START_AT_TOP = { disabled: true };
const Gap = () => <View height={8} />;

/** Draws only the rows in view. A query from `usePagedQuery` is asked for more near the end. */
export function VirtualList({ query, keyOf, renderRow, header, empty }) {
  const list = useTopOnChange(query.criteria);
  return (
    <Loaded query={query}>
      {(rows) => (
        <Column flex={1} minHeight={0}>
          <FlashList
            ref={list}
            data={rows}
            keyExtractor={(row) => String(keyOf(row))}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Gap}
            ListHeaderComponent={
              header && (
                <View paddingBottom={12} gap={8}>
                  {header}
                </View>
              )
            }
            ListEmptyComponent={empty}
            onEndReached={query.loadMore}
            contentContainerStyle={PADDING}
            maintainVisibleContentPosition={START_AT_TOP}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          />
        </Column>
      )}
    </Loaded>
  );
}
