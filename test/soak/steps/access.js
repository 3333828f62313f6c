import { TEST_LOGINS } from "../../../dev/logins.js";
import { anyPin } from "./answers.js";

const onceSetUp = (plan) => (world) => world.model.data && plan(world.model.data, world.random);

function newPin(random, run) {
  const pin = anyPin(random);
  return { run: ({ access }) => run(access, pin), apply: ({ data }) => (data.pin = pin) };
}

export const ACCESS_STEPS = {
  "choose area": onceSetUp(
    ({ block }) =>
      !block && {
        run: ({ profile }) => profile.chooseArea(TEST_LOGINS.surveyor.area),
        apply: ({ data }) => (data.block = TEST_LOGINS.surveyor.area.blockName),
      },
  ),

  "change role": onceSetUp(({ name, pin, role: before }) => {
    const role = before === "officer" ? "surveyor" : "officer";
    return {
      run: ({ profile }) => profile.edit({ name, designation: "Teacher", role, currentPin: pin }),
      apply: ({ data }) => (data.role = role),
    };
  }),

  "change PIN": onceSetUp(({ pin: currentPin }, random) =>
    newPin(random, (access, pin) => access.changePin({ currentPin, pin })),
  ),

  "forgot PIN": onceSetUp(
    ({ code }, random) => code && newPin(random, (access, pin) => access.resetPin({ code, pin })),
  ),

  "recovery code": onceSetUp(({ pin, code }) => ({
    async run({ access }) {
      const offer = await access.offerRecoveryCode(pin);
      code = offer.code;
      await offer.confirm(code);
    },
    apply: ({ data }) => (data.code = code),
  })),
};
