import { useAsk, useServices } from "./useApp.js";

/** Gives the words to add to a question about deleting a household or a child. */
export function useSentWarning() {
  const { households } = useServices();
  return async (id) =>
    (await households.hasBeenSent(id))
      ? " You have already sent this record, so your officer counts it until you export again as Excel."
      : "";
}

export function useDeleteHousehold() {
  const sentWarning = useSentWarning();
  const { households } = useServices();
  const ask = useAsk();
  return async ({ id, headName }) => {
    const whose = headName ? `The household of ${headName}` : "This draft";
    const message = `${whose} and its children will be deleted. This cannot be undone.${await sentWarning(id)}`;
    const isAgreed = await ask({
      title: "Delete this household?",
      message,
      yes: "Delete",
      danger: true,
    });
    if (isAgreed) await households.remove(id);
    return isAgreed;
  };
}
