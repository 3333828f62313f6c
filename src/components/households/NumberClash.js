import { useServices } from "../../hooks/useApp.js";
import { useError, useFormActions, useTyping, useValue } from "../../hooks/useForm.js";
import { useFirstRead } from "../../hooks/useRead.js";
import { ErrorText } from "../ui/ErrorText.js";
import { ReadFailure } from "../ui/Loaded.js";
import { Chip, Chips } from "../ui/Pill.js";

/** Says who has this number already. It waits for a pause, since 1 is on the way to 12. */
export function NumberClash({ id }) {
  const { change, getValues } = useFormActions();
  const typed = useValue("householdNo");
  const isTyping = useTyping(({ typingIn, hasPaused }) => typingIn === "householdNo" && !hasPaused);
  const number = isTyping ? "" : typed;
  const hasOwnError = useError("householdNo") !== undefined;
  const query = useFirstRead(
    useServices().households.numberClash,
    id,
    number,
    getValues("village"),
  );
  if (query.error) return <ReadFailure query={query} what="The numbers in use" />;
  const clash = query.data;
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
