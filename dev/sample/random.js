import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { uniformInt } from "pure-rand/distribution/uniformInt";

/** Seeded, so the same seed gives the same survey on every machine. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start with nearly the same numbers.
  generator.jump();
  const between = (min, max) => uniformInt(generator, min, max);
  const hex = (digits) =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, "0");
  return {
    between,
    chance: (percent) => between(1, 100) <= percent,
    pick: (choices) => choices[between(0, choices.length - 1)],
    uuid: () => `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(6)}${hex(6)}`,
  };
}
