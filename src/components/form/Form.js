import { FormContext, useFormActions, useFormState } from "../../hooks/useForm.js";
import { Button } from "../Button.js";
import { Footer, Scroll } from "../Screen.js";

/** The scrolling fields of `form`, over its pinned buttons. */
export const Form = ({ form, buttons, children }) => (
  <FormContext value={form}>
    <Scroll {...form.getState().walker.scrollProps}>{children}</Scroll>
    <Footer>{buttons}</Footer>
  </FormContext>
);

const isWrongValue = ({ type }) => type === "invalid" || type === "partial";

/** Off while a typed value is wrong. An empty field leaves it on, so that a tap can show what is missing. */
export function Submit({ onValid, ...button }) {
  const { submit } = useFormActions();
  const isOff = useFormState(
    ({ errors, isWaiting }) => isWaiting || Object.values(errors).some(isWrongValue),
  );
  return <Button grow disabled={isOff} onPress={() => submit(onValid)} {...button} />;
}
