import { EXPORT_SCOPES } from "../../config/exportChoices.js";
import { ScopeSelect } from "../reports/ScopeSelect.js";
import { DateRange } from "../ui/DateSelect.js";
import { PillGroup } from "../ui/Pill.js";

export const SurveyorScope = ({ request: { scope, fromDate, toDate }, onChange }) => (
  <>
    <PillGroup
      label="Records"
      options={EXPORT_SCOPES.options}
      value={scope}
      onChange={(code) => onChange({ scope: code })}
    />
    {scope === "range" && (
      <DateRange
        labels={["Completed from", "Completed up to"]}
        from={fromDate}
        to={toDate}
        onChange={({ from, to }) => onChange({ fromDate: from, toDate: to })}
      />
    )}
  </>
);

export const OfficerScope = ({ request: { blockKey, blockName, village, surveyor }, onChange }) => (
  <ScopeSelect
    scope={{ block: blockKey, blockName, village, surveyor }}
    onChange={(scope) =>
      onChange({
        blockKey: scope.block,
        blockName: scope.blockName,
        village: scope.village,
        surveyor: scope.surveyor,
      })
    }
  />
);
