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
});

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
    surveyedCount: childrenOf(data, Object.keys(data.households)).length,
    compiledCount: importedChildren(data).length,
    setAsideCount: aside.length,
  };
