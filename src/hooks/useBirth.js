import { validBirthDate } from "../schemas/birthDate.js";
import { ageOn } from "../utils/dates.js";
import { useFormState } from "./useForm.js";
import { useToday } from "./useToday.js";

/** The date of birth and the age, both null until a valid date is typed. */
export function useBirth() {
  const today = useToday();
  const dob = useFormState(({ values }) => validBirthDate(values.dob, today));
  return { today, dob, age: dob && ageOn(dob, today) };
}
