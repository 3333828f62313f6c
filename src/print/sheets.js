import { formatDate } from "../utils/dates.js";
import { markup } from "./markup.js";
import { stylesFor } from "./styles.js";
import { joined } from "./wording.js";

/** A whole document, with one A4 sheet for each of `bodies`. Any sheet can be read on its own. */
export function sheetsOf(bodies, { title, area, scope, landscape }, { profile, now }) {
  const sheets = bodies.map(
    (body, index) => markup`
<section class="sheet">
<header>
<div><h1>${title}</h1><p>${area}</p></div>
<div class="made"><p>${formatDate(now)}</p><p>Prepared by ${joined([profile.name, profile.designation])}</p></div>
</header>
${body}
<footer><b>For official use only</b><span>${scope}</span><span>Page ${index + 1} of ${bodies.length}</span></footer>
</section>`,
  );
  const { html } = markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>${stylesFor({ landscape })}</style>
</head>
<body>${sheets}</body>
</html>`;
  return { html, landscape };
}
