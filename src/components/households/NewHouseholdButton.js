import { ROUTES } from "../../config/routes.js";
import { useServices } from "../../hooks/useApp.js";
import { useGo } from "../../hooks/useGo.js";
import { Button } from "../ui/Button.js";

export function NewHouseholdButton() {
  const { crypto } = useServices().device;
  const go = useGo();
  return (
    <Button
      grow
      icon="add"
      label="New household"
      onPress={() => go.to(ROUTES.householdForm, { id: crypto.uuid() })}
    />
  );
}
