import { createContext, use } from "react";
import { recordedAge } from "../domain/age.js";
import { validBirthDate } from "../domain/schemas/birthDate.js";
import { useComputed } from "./useForm.js";
import { useToday } from "./useToday.js";

/** The date of birth that the form's child was last saved with. */
export const SavedBirth = createContext(undefined);

/** The date of birth and the age, both null until a valid date is typed. */
export function useBirth() {
  const today = useToday();
  const savedDob = use(SavedBirth);
  const dob = useComputed((values) => validBirthDate(values.dob, today, savedDob), "dob");
  return { today, dob, age: dob && recordedAge(dob, today) };
}
