import escapeHtml from "escape-html";

class Markup {
  constructor(html) {
    this.html = html;
  }
}

function htmlOf(value) {
  if (value instanceof Markup) return value.html;
  return Array.isArray(value) ? value.map(htmlOf).join("") : escapeHtml(value ?? "");
}

/** The only way to make HTML. Every value is escaped unless it came from this tag itself. */
export const markup = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + htmlOf(values[index])).join(""));
