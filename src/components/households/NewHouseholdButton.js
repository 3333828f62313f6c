import { useNewHousehold } from "../../hooks/useNewHousehold.js";
import { Button } from "../ui/Button.js";

export const NewHouseholdButton = () => (
  <Button grow icon="add" label="New household" onPress={useNewHousehold()} />
);
