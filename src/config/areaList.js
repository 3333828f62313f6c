import areas from "../../assets/areas.json" with { type: "json" };

export const { districts, blocks } = areas;
