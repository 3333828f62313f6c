import { isWeb } from "@tamagui/core";
import { useState } from "react";
import { Animated, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { COLORS } from "../../theme/colors.js";
import { FONT_FAMILIES, sized } from "../../theme/fonts.js";
import { TOUCH_SIZE } from "../../theme/index.js";
import { Tappable } from "./Tappable.js";

const NAMES_WIDTH = 112;
const LETTER_WIDTH = 8.5;

// Not styled() parts, since a grid has hundreds of cells.
const styles = StyleSheet.create({
  content: { flexGrow: 1, flexDirection: "column" },
  row: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: COLORS.hairline,
    backgroundColor: COLORS.surface,
  },
  shaded: { backgroundColor: COLORS.page },
  name: {
    width: NAMES_WIDTH,
    zIndex: 1,
    justifyContent: "center",
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 4,
    borderRightWidth: 1,
    borderColor: COLORS.hairline,
    backgroundColor: COLORS.surface,
  },
  cell: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: "center",
    paddingRight: 10,
    paddingVertical: 4,
  },
  label: {
    ...sized(13),
    fontFamily: FONT_FAMILIES.semibold,
    color: COLORS.text,
    textAlign: "left",
  },
  small: {
    ...sized(12),
    fontFamily: FONT_FAMILIES.body,
    color: COLORS.secondary,
    textAlign: "left",
  },
  heading: {
    ...sized(12),
    fontFamily: FONT_FAMILIES.semibold,
    color: COLORS.secondary,
    textAlign: "right",
  },
  figure: {
    ...sized(14),
    fontFamily: FONT_FAMILIES.semibold,
    color: COLORS.pressed,
    textAlign: "right",
  },
  nothing: { fontFamily: FONT_FAMILIES.body, color: COLORS.secondary },
});

/**
 * Figures that scroll sideways under a fixed first column. A row is `{ labels, texts, isShaded,
 * onPress(column) }`.
 */
export function Grid({ title, corner, headings, rows }) {
  const { fontScale } = useWindowDimensions();
  const [scrolled] = useState(() => new Animated.Value(0));
  const widths = headings.map((heading, at) => {
    const longest = Math.max(
      ...heading.split(" ").map(({ length }) => length),
      ...rows.map(({ texts }) => texts[at].length),
    );
    return { width: Math.max(TOUCH_SIZE, 14 + longest * LETTER_WIDTH * fontScale) };
  });
  const fixed = { transform: [{ translateX: scrolled }] };

  return (
    <Animated.ScrollView
      horizontal
      role="group"
      aria-label={title}
      tabIndex={0}
      bounces={false}
      scrollEventThrottle={16}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
        useNativeDriver: !isWeb,
      })}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.row, styles.shaded]}>
        <Animated.View style={[styles.name, styles.shaded, fixed]}>
          <Text style={styles.small}>{corner}</Text>
        </Animated.View>
        {headings.map((heading, at) => (
          <View key={at} style={[styles.cell, widths[at]]}>
            <Text style={styles.heading}>{heading}</Text>
          </View>
        ))}
      </View>
      {rows.map(({ labels, texts, isShaded, onPress }, place) => (
        <View key={place} style={[styles.row, isShaded && styles.shaded]}>
          <Animated.View style={[styles.name, isShaded && styles.shaded, fixed]}>
            {labels.map((label, at) => (
              <Text key={at} style={at === 0 ? styles.label : styles.small}>
                {label}
              </Text>
            ))}
          </Animated.View>
          {texts.map((text, at) => (
            <Tappable
              key={at}
              label={`${[...labels, headings[at]].join(", ")}: ${text}`}
              style={[styles.cell, widths[at]]}
              onPress={() => onPress(at)}
            >
              <Text style={[styles.figure, text === "0" && styles.nothing]}>{text}</Text>
            </Tappable>
          ))}
        </View>
      ))}
    </Animated.ScrollView>
  );
}
