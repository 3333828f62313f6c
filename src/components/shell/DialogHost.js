import { useDialogs } from "../../hooks/useApp.js";
import { Button } from "../ui/Button.js";
import { Scroll } from "../ui/Screen.js";
import { Sheet } from "../ui/Sheet.js";
import { Text } from "../ui/Text.js";

/** Questions and failures. They rise from the bottom, where one thumb reaches their buttons. */
export function DialogHost() {
  const dialog = useDialogs((dialogs) => dialogs.open[0]);
  if (!dialog) return null;
  const { title, message, yes, no, danger, choices = [], answer } = dialog;
  return (
    <Sheet
      title={title}
      onClose={() => answer(null)}
      footer={
        <>
          {no && <Button grow kind="outline" label={no} onPress={() => answer(false)} />}
          {yes && (
            <Button
              grow
              kind={danger ? "danger" : "primary"}
              label={yes}
              onPress={() => answer(true)}
            />
          )}
        </>
      }
    >
      <Scroll>
        <Text>{message}</Text>
        {choices.map(({ code, label }) => (
          <Button key={code} kind="outline" label={label} onPress={() => answer(code)} />
        ))}
      </Scroll>
    </Sheet>
  );
}
