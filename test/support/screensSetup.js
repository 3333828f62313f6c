import "../stand-ins/native/hermes.js";
import "react-native-gesture-handler/jestSetup";

// Nothing is laid out in Jest, and a list with no height draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(740),
    measureFirstChildLayout: sized(740),
    measureItemLayout: sized(60),
  };
});
