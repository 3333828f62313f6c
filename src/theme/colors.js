export const COLORS = {
  page: "#F8FAFC",
  surface: "#FFFFFF",
  hairline: "#E2E8F0",
  text: "#0F172A",
  secondary: "#475569",
  hint: "#64748B",
  primary: "#2563EB",
  pressed: "#1D4ED8",
  bannerBorder: "#BFDBFE",
  scrim: "rgba(15, 23, 42, 0.5)",
};

/** A hue says what kind of thing a card is, the same on every screen. */
export const HUES = {
  blue: { tint: "#EFF6FF", edge: "#2563EB", fill: "#2563EB", ink: "#1E40AF" },
  slate: { tint: "#F1F5F9", edge: "#475569", fill: "#475569", ink: "#1E293B" },
  teal: { tint: "#F0FDFA", edge: "#0D9488", fill: "#0F766E", ink: "#115E59" },
  green: { tint: "#F0FDF4", edge: "#16A34A", fill: "#15803D", ink: "#166534" },
  amber: { tint: "#FFFBEB", edge: "#D97706", fill: "#B45309", ink: "#92400E" },
  red: { tint: "#FEF2F2", edge: "#DC2626", fill: "#B91C1C", ink: "#991B1B" },
  violet: { tint: "#F5F3FF", edge: "#7C3AED", fill: "#7C3AED", ink: "#5B21B6" },
};
