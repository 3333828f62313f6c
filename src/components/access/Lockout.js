import { use, useEffect } from "react";
import { useServices } from "../../hooks/useApp.js";
import { FormContext, useFormState } from "../../hooks/useForm.js";
import { useFirstRead } from "../../hooks/useQuery.js";
import { messageOf } from "../../utils/errors.js";
import { ErrorText } from "../ErrorText.js";
import { Text } from "../Text.js";

const TICK_MS = 500;

/** Counts down the wait after too many wrong attempts, and keeps the form's button off meanwhile. */
export function Lockout({ setAsideId = null }) {
  const form = use(FormContext);
  const lockouts = useFormState((state) => state.lockouts);
  const { data: waitMs, error, retry } = useFirstRead(useServices().access.waitMs, setAsideId);
  const isWaiting = waitMs > 0;

  useEffect(() => {
    if (lockouts > 0) retry();
  }, [lockouts, retry]);

  useEffect(() => {
    form.setState({ isWaiting });
    if (!isWaiting) return undefined;
    const ticker = setInterval(retry, TICK_MS);
    return () => {
      clearInterval(ticker);
      form.setState({ isWaiting: false });
    };
  }, [form, isWaiting, retry]);

  if (error) return <ErrorText message={messageOf(error)} />;
  return (
    isWaiting && (
      <>
        <ErrorText message="Too many wrong attempts." />
        <Text kind="name">Try again in {Math.ceil(waitMs / 1000)} s.</Text>
      </>
    )
  );
}
