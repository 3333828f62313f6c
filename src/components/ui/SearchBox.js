import { View } from "@tamagui/core";
import { MAX_TEXT_LENGTH } from "../../config/limits.js";
import { Icon } from "./Icon.js";
import { Input } from "./Input.js";

export const SearchBox = ({ label, inset = "$gutter", onChange, ...input }) => (
  <View marginHorizontal={inset} marginVertical={4} justifyContent="center">
    <Input
      look="search"
      label={label}
      placeholder={label}
      onChangeText={onChange}
      maxLength={MAX_TEXT_LENGTH}
      autoCapitalize="none"
      enterKeyHint="search"
      {...input}
    />
    <View position="absolute" left={12} pointerEvents="none">
      <Icon name="search" />
    </View>
  </View>
);
