import { AT } from "../columns.js";

const { District, Block, SurveyedAt, SurveyorName, DeviceTag } = AT;

/** Gathers what a file's rows say about the file, for the rules of files.js and words.js. */
export function createRowFacts() {
  const [tags, surveyors, blocks] = [new Set(), new Set(), new Set()];
  const times = { firstSurveyed: null, lastSurveyed: null, zone: "" };
  let above = [];

  function addTime(surveyedAt) {
    const time = Date.parse(surveyedAt);
    times.firstSurveyed = Math.min(times.firstSurveyed ?? time, time);
    if (time < (times.lastSurveyed ?? time)) return;
    times.lastSurveyed = time;
    times.zone = surveyedAt.slice(19);
  }

  return {
    add(row) {
      if (row[DeviceTag] !== above[DeviceTag]) tags.add(row[DeviceTag]);
      if (row[SurveyorName] !== above[SurveyorName]) surveyors.add(row[SurveyorName]);
      if (row[Block] !== above[Block] || row[District] !== above[District])
        blocks.add(JSON.stringify({ district: row[District], block: row[Block] }));
      if (row[SurveyedAt] !== above[SurveyedAt] && row[SurveyedAt] !== "") addTime(row[SurveyedAt]);
      above = row;
    },
    result: () => ({
      rowTags: [...tags],
      surveyors: [...surveyors],
      blocks: Array.from(blocks, (block) => JSON.parse(block)),
      ...times,
    }),
  };
}
