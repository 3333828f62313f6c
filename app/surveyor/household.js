import { useLocalSearchParams } from "expo-router";
import { Opened } from "../../src/components/form/Opened.js";
import { HouseholdForm } from "../../src/components/households/HouseholdForm.js";
import { HouseholdView } from "../../src/components/households/HouseholdView.js";
import { useServices } from "../../src/hooks/useApp.js";

export default function Household() {
  const { id, after, village } = useLocalSearchParams();
  return (
    <Opened
      key={id}
      service={useServices().households}
      args={[id, { after, village }]}
      title="Household"
      icon="home"
    >
      {(opened) =>
        opened.isReadOnly ? (
          <HouseholdView household={opened.household} />
        ) : (
          <HouseholdForm id={id} opened={opened} />
        )
      }
    </Opened>
  );
}
