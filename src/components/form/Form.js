import { FormContext, useErrors, useFormActions } from "../../hooks/useForm.js";
import { Button } from "../ui/Button.js";
import { Footer, Scroll } from "../ui/Screen.js";

/** The scrolling fields of `form`, over its pinned buttons. */
export const Form = ({ form, buttons, children }) => (
  <FormContext value={form}>
    <Scroll {...form.walker.scrollProps}>{children}</Scroll>
    <Footer>{buttons}</Footer>
  </FormContext>
);

const isWrongValue = ({ type }) => type === "invalid" || type === "partial";

/** Off while a typed value is wrong. An empty field leaves it on, so that a tap can show what is missing. */
export function Submit({ onValid, disabled, ...button }) {
  const { getValues, submit } = useFormActions();
  const isOff = useErrors((errorOf) => Object.keys(getValues()).map(errorOf).some(isWrongValue));
  return <Button grow disabled={disabled || isOff} onPress={() => submit(onValid)} {...button} />;
}
