export const sumBy = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);
