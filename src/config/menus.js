import { ROUTES } from "./routes.js";

const CHILDREN = { label: "Children", icon: "people", hue: "blue", route: ROUTES.children };
const REPORT = { label: "Report", icon: "bar-chart", hue: "teal", route: ROUTES.report };
const SETTINGS = { label: "Settings", icon: "settings", hue: "slate", route: ROUTES.settings };

export const SHORTCUTS = {
  surveyor: [
    { label: "Households", icon: "home", hue: "blue", route: ROUTES.households },
    CHILDREN,
    REPORT,
    { label: "Move households", icon: "swap-horizontal", hue: "blue", route: ROUTES.move },
    SETTINGS,
  ],
  officer: [
    { label: "Files received", icon: "documents", hue: "teal", route: ROUTES.files },
    CHILDREN,
    REPORT,
    { label: "Who has reported", icon: "walk", hue: "blue", route: ROUTES.reporters },
    { label: "Same child twice", icon: "copy", hue: "amber", route: ROUTES.duplicates },
    { label: "Blocks", icon: "map", hue: "blue", route: ROUTES.blocks },
    { label: "Left out", icon: "remove-circle", hue: "amber", route: ROUTES.leftOut },
    SETTINGS,
  ],
};
