import { ROUTES } from "../config/routes.js";
import { formatDate } from "../utils/dates.js";
import { orderedFirst } from "../utils/orderedFirst.js";
import { useAsk, useRunJob, useServices } from "./useApp.js";
import { useGo } from "./useGo.js";

const DOUBTS = {
  anotherOfSender: "Its sender has started another survey since their last file.",
  farAway: "That is over six months from the survey that you have.",
  notOpen: "That fits another survey than the one that is open.",
};

/** Imports the given files, or else picks some, and shows their results. */
export function useImport() {
  const { imports, receivedFiles } = useServices();
  const [ask, run, go] = [useAsk(), useRunJob(), useGo()];

  const askSurvey = ({ fileName, middleDay, doubt, survey, surveys }) =>
    ask({
      title: "Which survey is this file for?",
      message: `${fileName}${middleDay ? ` was surveyed around ${formatDate(middleDay)}` : " has only drafts"}. ${DOUBTS[doubt]} To keep it apart, skip it and start a new survey in Settings.`,
      choices: orderedFirst(surveys, (each) => each === survey).map(({ seq, name }) => ({
        code: seq,
        label: name ? `Import into ${name}` : "Import into this survey",
      })),
      no: "Skip it",
    });

  return async (given, show = go.to) => {
    const picked = given ?? (await imports.pick());
    if (picked.length === 0) return;
    const [latest] = await receivedFiles.list();
    const added = await run("Importing", (progress) =>
      imports.addPicked(picked, progress, askSurvey),
    );
    const from = (latest?.seq ?? 0) + 1;
    const here = (await receivedFiles.list()).filter(({ seq }) => seq >= from).length;
    const elsewhere = (added ?? picked).length - here;
    if (added?.length === 1 && here === 1) show(ROUTES.fileResult, { seq: added[0] });
    else show(ROUTES.pickResults, { from, elsewhere, ...(!added && { cancelled: "yes" }) });
  };
}
