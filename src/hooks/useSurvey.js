import { useServices } from "./useApp.js";
import { useKeptRead } from "./useRead.js";

/** The open `survey`, and its `name` for a header, which someone with one survey never sees. */
export function useSurvey() {
  const query = useKeptRead(useServices().surveys.list);
  const survey = query.data?.find(({ isOpen }) => isOpen);
  return {
    query,
    name: query.data?.length > 1 ? `Survey ${survey.name}` : null,
    isOver: survey?.isLatest === false,
  };
}
