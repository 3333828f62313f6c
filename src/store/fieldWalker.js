import { Keyboard } from "react-native";

// Room under a field for its error or its chips.
const ROOM_BELOW = 56;
const ROOM_ABOVE = 12;

/** Moves between a form's fields, whose `names` are in screen order, and keeps the current one in view. */
export function createFieldWalker(names) {
  const frames = new Map();
  const inputs = new Map();
  const view = { scroller: null, top: 0, height: 0 };
  let focused = null;

  function reveal(name) {
    frames.get(name)?.measureLayout(view.scroller.getInnerViewRef(), (_x, y, _width, height) => {
      const lowest = y + height + ROOM_BELOW - view.height;
      view.top = Math.max(0, Math.min(y - ROOM_ABOVE, Math.max(view.top, lowest)));
      view.scroller?.scrollTo({ y: view.top, animated: false });
    });
  }

  const keepIn = (nodes, name) => (node) =>
    void (node ? nodes.set(name, node) : nodes.delete(name));

  return {
    frameRef: (name) => keepIn(frames, name),
    inputRef: (name) => keepIn(inputs, name),

    focus: (name) => inputs.get(name).focus(),

    scrollProps: {
      ref: (scroller) => void (view.scroller = scroller),
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => void (view.top = nativeEvent.contentOffset.y),
      // The keyboard has opened or closed.
      onLayout({ nativeEvent }) {
        view.height = nativeEvent.layout.height;
        reveal(focused);
      },
    },

    setFocused(name) {
      focused = name;
      if (view.height > 0) reveal(name);
    },

    /** Next on the keyboard: on to the next input, or out of the way of a question that takes a tap. */
    moveOnFrom(name) {
      const next = names.slice(names.indexOf(name) + 1).find((each) => frames.has(each));
      if (inputs.has(next)) return inputs.get(next).focus();
      Keyboard.dismiss();
      return reveal(next);
    },

    revealFirstOf: (errors) => reveal(names.find((name) => name in errors)),
  };
}
