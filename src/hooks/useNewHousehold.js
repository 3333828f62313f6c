import { ROUTES } from "../config/routes.js";
import { formatDate } from "../utils/dates.js";
import { useAsk, useServices } from "./useApp.js";
import { useGo } from "./useGo.js";

/** Opens a new household, perhaps in a `village` of the plan. After a long pause it first asks about a new survey. */
export function useNewHousehold() {
  const { device, surveys } = useServices();
  const [ask, go] = [useAsk(), useGo()];
  return async (village) => {
    const since = await surveys.pausedSince();
    const startsAnew =
      since !== null &&
      (await ask({
        title: "Is this a new survey?",
        message: `Your last household was saved on ${formatDate(since)}. A new survey starts from the households that you have, so you need not type them again.`,
        yes: "Start a new survey",
        no: "Same survey",
      }));
    if (startsAnew) go.to(ROUTES.newSurvey);
    else if (startsAnew === false)
      go.to(ROUTES.householdForm, { id: device.crypto.uuid(), ...(village && { village }) });
  };
}
