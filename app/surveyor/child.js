import { useLocalSearchParams } from "expo-router";
import { ChildForm } from "../../src/components/child/ChildForm.js";
import { Opened } from "../../src/components/form/Opened.js";
import { useServices } from "../../src/hooks/useApp.js";

export default function Child() {
  const { householdId, id } = useLocalSearchParams();
  return (
    <Opened
      key={id}
      service={useServices().children}
      args={[{ householdId, id }]}
      title="Child"
      icon="person"
    >
      {(opened) => <ChildForm householdId={householdId} id={id} opened={opened} />}
    </Opened>
  );
}
