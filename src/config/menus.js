import { ROUTES } from "./routes.js";

const CHILDREN = { name: "children", label: "Children", icon: "people" };
const REPORT = { name: "report", label: "Report", icon: "grid" };

export const TABS = {
  surveyor: [
    { name: "index", label: "Home", icon: "home" },
    { name: "households", label: "Households", icon: "list" },
    CHILDREN,
    REPORT,
  ],
  officer: [
    { name: "index", label: "Compile", icon: "layers" },
    { name: "files", label: "Files", icon: "documents" },
    CHILDREN,
    REPORT,
  ],
};

export const OFFICER_MENU = [
  { title: "Who has reported", icon: "walk", hue: "blue", route: ROUTES.reporters },
  { title: "Plan", icon: "clipboard", hue: "blue", route: ROUTES.officerPlan },
  { title: "Blocks and villages", icon: "map", hue: "blue", route: ROUTES.places },
  { title: "Same child twice", icon: "copy", hue: "amber", route: ROUTES.duplicates },
  { title: "Decisions", icon: "checkmark-done", hue: "slate", route: ROUTES.decisions },
];
