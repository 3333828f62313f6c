import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { Icon } from "./Icon.js";
import { Heading, Text } from "./Text.js";

/** `children` is the next action. */
export const EmptyState = ({ icon, hue = "blue", title, text, children }) => (
  <YStack padding={24} gap={10}>
    <View alignSelf="center" padding={18} borderRadius={40} backgroundColor={`$${hue}Tint`}>
      <Icon name={icon} size={32} hue={hue} />
    </View>
    <Heading textAlign="center">{title}</Heading>
    {text && (
      <Text kind="note" textAlign="center">
        {text}
      </Text>
    )}
    {children}
  </YStack>
);
