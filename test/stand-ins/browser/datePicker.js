import { addElement, firstEvent } from "./dom.js";

const CONTROL = "font: inherit; min-height: 48px; min-width: 88px";
const FORM = `
  <form method="dialog" style="display: grid; gap: 16px; font: 16px sans-serif">
    <label style="display: grid; gap: 8px">Date <input type="date" required style="${CONTROL}"></label>
    <div style="display: flex; flex-direction: row-reverse; gap: 8px">
      <button value="ok" style="${CONTROL}">OK</button>
      <button formnovalidate style="${CONTROL}">Cancel</button>
    </div>
  </form>`;

export const datePicker = {
  async pick({ value, min, max } = {}) {
    const dialog = addElement("dialog", {
      innerHTML: FORM,
      ariaLabel: "Choose a date",
      style: "border: 0; border-radius: 16px; padding: 24px",
    });
    const input = dialog.querySelector("input");
    Object.assign(input, { value: value ?? "", min: min ?? "", max: max ?? "" });
    dialog.showModal();
    await firstEvent(dialog, "close");
    dialog.remove();
    return dialog.returnValue === "ok" ? input.value : null;
  },
};
