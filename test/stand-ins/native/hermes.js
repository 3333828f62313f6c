// Hermes has no Buffer. Where @exodus/bytes finds one as it loads, it takes Expo's TextDecoder for
// Node's and fails on UTF-16.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = Buffer;
