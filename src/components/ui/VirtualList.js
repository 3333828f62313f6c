import { View } from "@tamagui/core";
import { FlatList } from "react-native";
import { useTopOnChange } from "../../hooks/useTopOnChange.js";
import { Column } from "./Layout.js";
import { Loaded } from "./Loaded.js";

const FIRST_ROWS = 12;
const SCREENS_KEPT = 5;

/** Draws only the rows near the view. A paged query is asked for more near the end. Rows that `areCards` stand apart. */
export function VirtualList({ query, keyOf, renderRow, header, empty, areCards }) {
  const list = useTopOnChange(query.criteria);
  const draw = ({ item }) =>
    areCards ? (
      <View paddingHorizontal="$gutter" paddingBottom={12}>
        {renderRow(item)}
      </View>
    ) : (
      renderRow(item)
    );
  return (
    <Loaded query={query}>
      {(rows) => (
        <Column flex={1} minHeight={0}>
          <FlatList
            ref={list}
            data={rows}
            keyExtractor={(row, at) => String(keyOf ? keyOf(row) : at)}
            renderItem={draw}
            ListHeaderComponent={
              (header || areCards) && (
                <View paddingHorizontal="$gutter" paddingVertical={8} gap={8}>
                  {header}
                </View>
              )
            }
            ListEmptyComponent={empty}
            onEndReached={query.loadMore}
            initialNumToRender={FIRST_ROWS}
            windowSize={SCREENS_KEPT}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          />
        </Column>
      )}
    </Loaded>
  );
}

/** The same query, with `change` applied to its data. */
export const withData = (query, change, criteria) => ({
  ...query,
  criteria,
  data: query.data && change(query.data),
});
