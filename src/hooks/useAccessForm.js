import { useServices } from "./useApp.js";
import { useForm } from "./useForm.js";
import { useReadWith } from "./useRead.js";

const TICK_MS = 500;
const FIELD_OF_REFUSAL = { wrong_pin: "currentPin", wrong_code: "code" };

const WHILE_WAITING = { refetchInterval: ({ state }) => state.data > 0 && TICK_MS };

/**
 * A form that may ask for the PIN or the recovery code, of the data in use or of some set aside.
 * It has a `lockout` query of how long is still to wait, and forgets a PIN that was refused.
 */
export function useAccessForm(schema, defaultValues, setAsideId = null) {
  const form = useForm(schema, defaultValues, ({ code }) => FIELD_OF_REFUSAL[code]);
  const lockout = useReadWith(WHILE_WAITING, useServices().access.waitMs, setAsideId);

  const submit = (work) =>
    form.submit(async (values) => {
      try {
        return await work(values);
      } catch (error) {
        const isLockedOut = error.code === "locked_out";
        if ("currentPin" in values && (isLockedOut || error.code === "wrong_pin"))
          form.methods.setValue("currentPin", "");
        if (!isLockedOut) throw error;
        await lockout.retry();
        return false;
      }
    });

  return { ...form, submit, lockout };
}
