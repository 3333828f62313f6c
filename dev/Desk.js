import { useWindowDimensions } from "react-native";
import { COLORS } from "../src/theme/colors.js";
import { TEST_PIN } from "./logins.js";

const WIDEST_TABLET = 900;

const STARTS = {
  surveyor: "Load a demo surveyor",
  officer: "Load a demo officer",
  fresh: "Reset to a fresh install",
};

const FILL = { display: "flex", flex: 1, minWidth: 0 };
const DESK = {
  ...FILL,
  gap: 32,
  alignItems: "center",
  justifyContent: "center",
  background: COLORS.hairline,
};
const PHONE = {
  display: "flex",
  width: 360,
  height: "min(740px, 96vh)",
  overflow: "hidden",
  borderRadius: 16,
  outline: `8px solid ${COLORS.text}`,
};
const PANEL = {
  position: "absolute",
  left: "calc(50% + 220px)",
  width: 220,
  font: "14px/1.5 sans-serif",
  color: COLORS.text,
};
const BUTTON = { display: "block", width: "100%", margin: "8px 0", padding: 10, font: "inherit" };

// Sheets are drawn at the end of the page. This keeps them on the phone's screen.
const SHEETS_ON_THE_PHONE = `body > div:has([aria-modal]):not(#root) {
  position: fixed; top: 50%; left: 50%; width: ${PHONE.width}px; height: ${PHONE.height};
  transform: translate(-50%, -50%); overflow: hidden; border-radius: ${PHONE.borderRadius}px }`;

const Panel = () => (
  <aside style={PANEL}>
    <style>{SHEETS_ON_THE_PHONE}</style>
    <h2>Development</h2>
    {Object.entries(STARTS).map(([start, label]) => (
      <button key={start} style={BUTTON} onClick={() => window.location.assign(`/?start=${start}`)}>
        {label}
      </button>
    ))}
    <p>
      Each replaces what is stored. The demo PIN is <b>{TEST_PIN}</b>.
    </p>
    <p>
      The database in this browser is <b>not encrypted</b>. Enter nothing real.
    </p>
  </aside>
);

/** In a wide window, a phone with a panel beside it. In a narrow one, the app alone. */
export function Desk({ children }) {
  const isWide = useWindowDimensions().width > WIDEST_TABLET;
  return (
    <div style={isWide ? DESK : FILL}>
      <main style={isWide ? PHONE : FILL}>{children}</main>
      {isWide && <Panel />}
    </div>
  );
}
