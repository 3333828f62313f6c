import { WIPE_WORD } from "../../domain/schemas/access.js";
import { TextField } from "../form/TextField.js";
import { Lockout } from "./Lockout.js";

export const CurrentPinField = ({ label = "PIN", ...input }) => (
  <TextField
    name="currentPin"
    label={label}
    required
    keyboard="pin"
    below={<Lockout />}
    {...input}
  />
);

export const NewPinFields = ({ label = "New PIN", onDone }) => (
  <>
    <TextField name="pin" label={label} required keyboard="pin" placeholder="4 to 6 digits" />
    <TextField name="pinAgain" label="Confirm PIN" required keyboard="pin" onDone={onDone} />
  </>
);

export const CodeField = (input) => (
  <TextField
    name="code"
    label="Recovery code"
    required
    keyboard="capitals"
    placeholder="20 letters and digits"
    {...input}
  />
);

export const WipeWordField = () => (
  <TextField name="word" label={`Type ${WIPE_WORD} to confirm`} required keyboard="capitals" />
);
