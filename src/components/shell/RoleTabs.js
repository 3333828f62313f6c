import { styled, View } from "@tamagui/core";
import { Tabs } from "expo-router";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsKeyboardOpen } from "../../hooks/useKeyboard.js";
import { useSharedFiles } from "../../hooks/useSharedFiles.js";
import { Icon } from "../ui/Icon.js";
import { Column } from "../ui/Layout.js";
import { OverTabs } from "../ui/Screen.js";
import { Tappable } from "../ui/Tappable.js";
import { Text } from "../ui/Text.js";
import { SCREEN_OPTIONS } from "./PlainStack.js";

const TAB = {
  minHeight: 56,
  alignItems: "center",
  justifyContent: "center",
  paddingTop: 4,
};

const Count = styled(View, {
  position: "absolute",
  top: 4,
  left: "50%",
  marginLeft: 6,
  pointerEvents: "none",
  minWidth: 18,
  paddingHorizontal: 4,
  borderRadius: "$round",
  backgroundColor: "$amberFill",
});

function Tab({ label, icon, count, isOpen, onPress }) {
  return (
    <View flex={1}>
      <Tappable
        label={label}
        aria-current={isOpen}
        accessibilityState={{ selected: isOpen }}
        accessibilityHint={count > 0 ? `${count} waiting` : undefined}
        style={TAB}
        onPress={onPress}
      >
        <View
          aria-hidden
          width={56}
          height={28}
          alignItems="center"
          justifyContent="center"
          borderRadius="$round"
          backgroundColor={isOpen ? "$blueTint" : "transparent"}
        >
          <Icon
            name={isOpen ? icon : `${icon}-outline`}
            size={22}
            hue={isOpen ? "blue" : "slate"}
          />
        </View>
        <Text
          kind="tag"
          hue={isOpen ? "blue" : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </Text>
      </Tappable>
      {count > 0 && (
        <Count aria-hidden>
          <Text
            kind="tag"
            color="$surface"
            textAlign="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {count > 9 ? "9+" : count}
          </Text>
        </Count>
      )}
    </View>
  );
}

function TabBar({ state, navigation, tabs, badges }) {
  const { bottom } = useSafeAreaInsets();
  if (useIsKeyboardOpen()) return null;
  return (
    <View
      role="navigation"
      aria-label="Tabs"
      backgroundColor="$surface"
      borderTopWidth={1}
      borderColor="$hairline"
      paddingBottom={bottom}
    >
      <Column flexDirection="row">
        {tabs.map(({ name, ...tab }) => (
          <Tab
            key={name}
            {...tab}
            count={badges[name]}
            isOpen={state.routes[state.index].name === name}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Column>
    </View>
  );
}

/** `badges` counts what waits under each tab, by its name. */
export function RoleTabs({ tabs, badges }) {
  useSharedFiles();
  return (
    <OverTabs value>
      <Tabs
        screenOptions={SCREEN_OPTIONS}
        tabBar={(bar) => <TabBar {...bar} tabs={tabs} badges={badges} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </OverTabs>
  );
}
