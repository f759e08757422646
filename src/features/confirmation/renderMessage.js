/** Returns `confirmation` as plain text for a chat message, an SMS or an email. */
export function renderMessage(confirmation, { formatMoney }) {
  const { title, propertyName, statusText, dates, details, sections } = confirmation;
  const renderFact = ({ label, value }) => `${label}: ${value}`;
  const renderLine = ({ label, detail, amountCents }) =>
    `${label}${detail ? ` (${detail})` : ''}: ${formatMoney(amountCents)}`;

  const paragraphs = [
    [propertyName, title].filter(Boolean),
    [...details, ...dates].map(renderFact),
    ...sections.map(({ lines, totalLine }) => [...lines, totalLine].map(renderLine)),
    [statusText],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
