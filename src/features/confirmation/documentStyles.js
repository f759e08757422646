import { html } from './html.js';
import { lightTheme } from '../../styles/theme.js';

const { colors, tones } = lightTheme;

/**
 * Returns the PDF's style element; `tone` is a key of `theme.tones`. The margins are padding,
 * because expo-print reads page margins from CSS only on Android.
 */
export function renderStyles(tone) {
  const { foreground, background } = tones[tone];
  return html`<style>
    @page {
      size: A4;
      margin: 0;
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      padding: 18mm 20mm;
      box-decoration-break: clone;
      color: ${colors.text};
      font:
        10.5pt/1.45 -apple-system,
        Roboto,
        'Helvetica Neue',
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    header {
      display: flex;
      align-items: center;
      gap: 5mm;
      margin-bottom: 10mm;
      padding-bottom: 7mm;
      border-bottom: 1.5pt solid ${colors.text};
      font-size: 15pt;
      font-weight: 700;
    }
    header img {
      max-width: 55mm;
      max-height: 20mm;
    }
    h1 {
      font-size: 24pt;
      line-height: 1.2;
      letter-spacing: -0.4pt;
    }
    h2,
    dt {
      color: ${colors.secondary};
      font-size: 8.5pt;
      font-weight: 600;
      letter-spacing: 0.6pt;
      text-transform: uppercase;
    }
    .secondary {
      color: ${colors.secondary};
    }
    .status {
      margin-top: 2mm;
      font-size: 11.5pt;
    }
    dl {
      display: grid;
      grid-template-columns: 1fr 1fr;
      gap: 5mm 8mm;
      padding: 6mm 7mm;
    }
    dd {
      font-size: 12pt;
      font-weight: 600;
    }
    .reservation {
      margin-top: 8mm;
      overflow: hidden;
      border: 0.75pt solid ${colors.border};
      border-radius: 4mm;
    }
    .dates {
      background: ${colors[background]};
    }
    .dates dt {
      color: ${colors[foreground]};
    }
    .dates dd {
      font-size: 17pt;
      font-weight: 700;
    }
    section {
      margin-top: 9mm;
    }
    table {
      width: 100%;
      margin-top: 1mm;
      border-collapse: collapse;
    }
    tr {
      break-inside: avoid;
    }
    td {
      padding: 2.4mm 0;
      border-bottom: 0.75pt solid ${colors.border};
    }
    td .secondary {
      margin-left: 2mm;
    }
    .amount {
      text-align: right;
      white-space: nowrap;
      font-variant-numeric: tabular-nums;
    }
    tr:last-child td {
      border-bottom: none;
      font-size: 13pt;
      font-weight: 700;
    }
    footer {
      margin-top: 10mm;
      font-size: 9pt;
    }
  </style>`;
}
