import { useServices } from "../../hooks/useApp.js";
import { useError, useFormActions, useFormState } from "../../hooks/useForm.js";
import { useFirstRead } from "../../hooks/useQuery.js";
import { messageOf } from "../../utils/errors.js";
import { ErrorText } from "../ErrorText.js";
import { Chip, Chips } from "../Pill.js";

/** Says who has this number already. It waits for a pause, since 1 is on the way to 12. */
export function NumberClash({ id }) {
  const { change } = useFormActions();
  const number = useFormState(({ values, typingIn, hasPaused }) =>
    typingIn === "householdNo" && !hasPaused ? "" : values.householdNo,
  );
  const hasOwnError = useError("householdNo") !== undefined;
  const { data: clash, error } = useFirstRead(useServices().households.numberClash, id, number);
  if (error) return <ErrorText message={messageOf(error)} />;
  if (!clash || number === "") return null;
  return (
    <>
      {!hasOwnError && <ErrorText message={clash.message} />}
      {clash.freeNumber && (
        <Chips>
          <Chip
            label={`Use ${clash.freeNumber}`}
            onPress={() => change({ householdNo: clash.freeNumber })}
          />
        </Chips>
      )}
    </>
  );
}
