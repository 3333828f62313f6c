import { ageOn } from "../domain/age.js";
import { validBirthDate } from "../domain/schemas/birthDate.js";
import { useComputed } from "./useForm.js";
import { useToday } from "./useToday.js";

/** The date of birth and the age, both null until a valid date is typed. */
export function useBirth() {
  const today = useToday();
  const dob = useComputed((values) => validBirthDate(values.dob, today));
  return { today, dob, age: dob && ageOn(dob, today) };
}
