import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { expectEqual } from "./assertions.js";

/** What the app needs of JavaScript that engines differ in. The phone's is Hermes. */
export const ENGINE_CHECKS = {
  "text is normalised to NFC"() {
    expectEqual("\u0B95\u0BC6\u0BBE".normalize("NFC"), "\u0B95\u0BCA");
  },

  "patterns know the letters, signs and digits of Indian scripts"() {
    expectEqual("শ্যামল १२".match(/[\p{L}\p{M}]+|\p{Nd}+/gu), ["শ্যামল", "१२"]);
  },

  "UTF-8 is decoded across a cut, and UTF-16 too"() {
    const bytes = new TextEncoder().encode("दे");
    const decoder = new TextDecoder("utf-8", { fatal: true });
    const start = decoder.decode(bytes.subarray(0, 4), { stream: true });
    expectEqual(start + decoder.decode(bytes.subarray(4)), "दे");
    expectEqual(new TextDecoder("utf-16le").decode(new Uint8Array([0xff, 0xfe, 0x26, 0x09])), "द");
  },
};
