import * as z from "zod/mini";
import { ROLES } from "../../config/answers.js";
import { PIN_LENGTH, RECOVERY_CODE_LENGTH } from "../../config/limits.js";
import { plainCode } from "../recoveryCode.js";
import {
  choiceOf,
  digitText,
  invalid,
  missing,
  partial,
  required,
  text,
  withinLength,
  withRules,
} from "./rules.js";

export const WIPE_WORD = "DELETE";

function newPinProblem(pin) {
  const rule = `${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits`;
  if (pin === "") return missing(`Choose a PIN of ${rule}`);
  if (!/^\d+$/.test(pin) || pin.length > PIN_LENGTH.max) return invalid(`Use ${rule}`);
  return pin.length < PIN_LENGTH.min && partial(`Use ${rule}`);
}

function codeLengthProblem(code) {
  const { length } = plainCode(code);
  const message = `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits. This has ${length}`;
  return (
    length !== RECOVERY_CODE_LENGTH && (length < RECOVERY_CODE_LENGTH ? partial : invalid)(message)
  );
}

const matchProblem = (typed, wanted, message) =>
  typed !== wanted && (wanted.startsWith(typed) ? partial : invalid)(message);

const PARTS = {
  profile: {
    fields: { name: text, designation: text, role: choiceOf(ROLES) },
    rules: ({ name, designation, role }) => ({
      name: required(name, "Enter your name") || withinLength(name),
      designation:
        required(designation, "Enter your designation, such as Assistant teacher") ||
        withinLength(designation),
      role: required(role, "Choose your role"),
    }),
  },
  currentPin: {
    fields: { currentPin: digitText },
    rules: ({ currentPin }) => ({ currentPin: required(currentPin, "Enter your PIN") }),
  },
  newPin: {
    fields: { pin: digitText },
    rules: ({ pin }) => ({ pin: newPinProblem(pin) }),
  },
  pinAgain: {
    fields: { pinAgain: digitText },
    rules: ({ pin, pinAgain }) => ({
      pinAgain:
        required(pinAgain, "Type the PIN again") ||
        matchProblem(pinAgain, pin, "The two PINs do not match"),
    }),
  },
  code: {
    fields: { code: digitText },
    rules: ({ code }) => ({
      code: required(code, "Enter the recovery code") || codeLengthProblem(code),
    }),
  },
  surveyName: {
    fields: { surveyName: text },
    rules: ({ surveyName }) => ({
      surveyName:
        required(surveyName, "Name the survey, such as 2028") || withinLength(surveyName, 30),
    }),
  },
  wipeWord: {
    fields: { word: text },
    rules: ({ word }) => ({
      word:
        required(word, `Type ${WIPE_WORD}`) ||
        matchProblem(word, WIPE_WORD, `Type ${WIPE_WORD} in capital letters`),
    }),
  },
};

/** The forms around the profile and the PIN ask the same few things in different mixes. */
export function accessSchema(...names) {
  const parts = names.map((name) => PARTS[name]);
  return withRules(z.object(Object.assign({}, ...parts.map((part) => part.fields))), (values) =>
    Object.assign({}, ...parts.map((part) => part.rules(values))),
  );
}
