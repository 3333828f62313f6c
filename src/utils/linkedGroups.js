/** `items` in groups, with the two of each of `links` in the same one. */
export function linkedGroups(items, links) {
  const groups = new Map(items.map((item) => [item, [item]]));
  for (const [one, other] of links) {
    const [group, joining] = [groups.get(one), groups.get(other)];
    if (group === joining) continue;
    for (const item of joining) {
      group.push(item);
      groups.set(item, group);
    }
  }
  return [...new Set(groups.values())];
}
