// What the phone should hold, as plain objects. It shares no code with the app.

export const emptyPhone = () => ({ data: null, aside: [] });

export const newData = ({ name, role, pin }) => ({
  name,
  role,
  pin,
  code: null,
  block: null,
  households: {},
  exports: [],
  imports: [],
  entries: [],
  toConfirm: [],
  earlierSurveys: [],
});

export const householdLike = ({ headName, state, children }) => ({
  headName,
  state,
  children: Object.fromEntries(children.map(({ id, name }) => [id, name])),
  unfinished: {},
});

export function startSurvey(data) {
  const toConfirm = Object.keys(data.households);
  data.earlierSurveys.push({
    surveyed: childrenOf(data, toConfirm).length,
    compiled: importedChildren(data).length,
  });
  Object.assign(data, { toConfirm, households: {}, exports: [], imports: [], entries: [] });
}

/** The follow-up entries of the children whom the present role counts. */
export function shownEntries(data) {
  const counted =
    data.role === "officer"
      ? importedChildren(data)
      : childrenOf(data, Object.keys(data.households));
  return data.entries.filter(
    ({ role, childId }) => role === data.role && counted.includes(childId),
  );
}

export function putInUse(model, data) {
  if (model.data) model.aside.unshift(model.data);
  model.data = data;
}

/** Any edit returns a household to draft. */
export function edit({ data }, id) {
  data.households[id] ??= { children: {}, unfinished: {} };
  return Object.assign(data.households[id], { state: "draft" });
}

export const householdsWhere = (data, holds) =>
  Object.keys(data.households).filter((id) => holds(data.households[id]));

export const childrenOf = (data, ids) =>
  ids.flatMap((id) => Object.keys(data.households[id].children));

export const importedChildren = (data) => [
  ...new Set(data.imports.flatMap(({ childIds }) => childIds)),
];

function importResults({ imports }) {
  const known = new Set();
  return imports.map(({ fileName, childIds }) => {
    const accepted = childIds.filter((id) => !known.has(id)).length;
    childIds.forEach((id) => known.add(id));
    return { fileName, accepted, duplicates: childIds.length - accepted };
  });
}

/** In the shape that `observe` gives. */
export const expectedOf = ({ data, aside }) =>
  data && {
    ...data,
    exports: data.exports.filter(({ role }) => role === data.role),
    imports: importResults(data),
    entries: Object.fromEntries(shownEntries(data).map(({ id, isTakenBack }) => [id, isTakenBack])),
    toConfirm: data.toConfirm
      .filter((id) => (data.households[id]?.state ?? "draft") === "draft")
      .sort(),
    surveyedCount: childrenOf(data, Object.keys(data.households)).length,
    compiledCount: importedChildren(data).length,
    setAsideCount: aside.length,
  };
