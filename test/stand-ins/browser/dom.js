/** Adds an element to the end of the page. */
export const addElement = (tag, properties) =>
  document.body.appendChild(Object.assign(document.createElement(tag), properties));

/** Resolves at the first of these events. */
export const firstEvent = (target, ...types) =>
  new Promise((resolve) =>
    types.forEach((type) => target.addEventListener(type, resolve, { once: true })),
  );
