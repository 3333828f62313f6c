import { useFormActions } from "../../hooks/useForm.js";
import { ErrorText } from "../ui/ErrorText.js";
import { ReadFailure } from "../ui/Loaded.js";
import { Text } from "../ui/Text.js";

/** Counts down the wait after too many wrong attempts, in a form from `useAccessForm`. */
export function Lockout() {
  const { lockout } = useFormActions();
  if (lockout.error) return <ReadFailure query={lockout} what="The count of wrong tries" />;
  return (
    lockout.data > 0 && (
      <>
        <ErrorText message="Too many wrong attempts." />
        <Text kind="name">Try again in {Math.ceil(lockout.data / 1000)} s.</Text>
      </>
    )
  );
}
