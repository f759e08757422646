import { renderStyles } from './documentStyles.js';
import { html } from './html.js';

function renderHeader(propertyName, logoDataUri) {
  return (
    (propertyName || logoDataUri) &&
    html`<header>
      ${logoDataUri && html`<img src="${logoDataUri}" alt="" />`}
      <p>${propertyName}</p>
    </header>`
  );
}

function renderFact({ label, value }) {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderSection({ title, lines, totalLine }, formatMoney) {
  const rows = [...lines, totalLine].map(
    ({ label, detail, amountCents }) =>
      html`<tr>
        <td>${label} <span class="secondary">${detail}</span></td>
        <td class="amount">${formatMoney(amountCents)}</td>
      </tr>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <table>
      ${rows}
    </table>
  </section>`;
}

/** Returns `confirmation` as a self-contained A4 HTML document, which prints offline. */
export function renderDocument(confirmation, { formatMoney }, logoDataUri) {
  const { title, tone, propertyName, statusText, issueText, dates, details, sections } =
    confirmation;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${renderStyles(tone)}
      </head>
      <body>
        ${renderHeader(propertyName, logoDataUri)}
        <h1>${title}</h1>
        <p class="status secondary">${statusText}</p>
        <div class="reservation">
          <dl class="dates">${dates.map(renderFact)}</dl>
          <dl>${details.map(renderFact)}</dl>
        </div>
        ${sections.map((section) => renderSection(section, formatMoney))}
        <footer class="secondary">${issueText}</footer>
      </body>
    </html>`.source;
}
