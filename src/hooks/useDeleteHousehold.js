import { useAsk, useServices } from "./useApp.js";

export function useDeleteHousehold() {
  const { households } = useServices();
  const ask = useAsk();
  return async ({ id, headName }) => {
    const whose = headName ? `The household of ${headName}` : "This draft";
    const message = `${whose} and its children will be deleted. This cannot be undone.`;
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
