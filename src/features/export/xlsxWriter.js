import JSZip from 'jszip';

import { listXlsxParts, STYLE_INDEXES } from './xlsxParts.js';
import { toDayIndex } from '../../domain/dates.js';

/** The spreadsheet serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\r': '&#13;' };
const XML_ENTITY_CHARACTERS = /[&<>"\r]/g;
/** Characters that XML 1.0 forbids, and an underscore that would start an `_xHHHH_` escape. */
const HEX_ESCAPED_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]|_(?=x[0-9a-fA-F]{4}_)/g;

function toHexEscape(character) {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

function escapeText(text) {
  return text
    .replace(HEX_ESCAPED_CHARACTERS, toHexEscape)
    .replace(XML_ENTITY_CHARACTERS, (character) => XML_ENTITIES[character]);
}

function createSharedStringTable() {
  const indexByText = new Map();
  return {
    addText(text) {
      if (!indexByText.has(text)) {
        indexByText.set(text, indexByText.size);
      }
      return indexByText.get(text);
    },
    buildXml: () =>
      [...indexByText.keys()]
        .map((text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`)
        .join(''),
  };
}

/** Returns a function that builds the XML of one row from its values, whose types are `types`. */
function createRowBuilder(types, sharedStrings) {
  const encodersByType = {
    header: sharedStrings.addText,
    text: sharedStrings.addText,
    integer: (value) => value,
    date: (date) => toDayIndex(date) + UNIX_EPOCH_SERIAL,
    amount: (cents) => cents / 100,
  };
  const cellFormats = types.map((type, index) => ({
    letter: COLUMN_LETTERS[index],
    attributes: `s="${STYLE_INDEXES[type]}"${type === 'header' || type === 'text' ? ' t="s"' : ''}`,
    encodeValue: encodersByType[type],
  }));

  return function buildRowXml(values, rowNumber) {
    const cells = cellFormats.map(({ letter, attributes, encodeValue }, index) =>
      (values[index] ?? '') === ''
        ? ''
        : `<c r="${letter}${rowNumber}" ${attributes}><v>${encodeValue(values[index])}</v></c>`,
    );
    return `<row r="${rowNumber}">${cells.join('')}</row>`;
  };
}

function buildColumnXml({ width }, index) {
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
}

/**
 * Returns the bytes of an .xlsx file with one sheet, whose header row is frozen.
 * @param {object} sheet
 * @param {string} sheet.name
 * @param {{ header: string, width: number, type: 'text' | 'integer' | 'date' | 'amount' }[]}
 *   sheet.columns At most 26. A date is a `YYYY-MM-DD` string and an amount is in cents.
 * @param {(string | number | null)[][]} sheet.rows A nullish value or `''` leaves a cell empty.
 */
export function writeXlsx({ name, columns, rows }) {
  const sharedStrings = createSharedStringTable();
  const headers = columns.map((column) => column.header);
  const types = columns.map((column) => column.type);
  const headerXml = createRowBuilder(Array(columns.length).fill('header'), sharedStrings)(
    headers,
    1,
  );
  const buildRowXml = createRowBuilder(types, sharedStrings);
  const rowsXml = headerXml + rows.map((values, index) => buildRowXml(values, index + 2)).join('');
  const parts = listXlsxParts({
    sheetName: escapeText(name),
    cellRange: `A1:${COLUMN_LETTERS[columns.length - 1]}${rows.length + 1}`,
    columnsXml: columns.map(buildColumnXml).join(''),
    rowsXml,
    sharedStringsXml: sharedStrings.buildXml(),
  });

  const archive = new JSZip();
  for (const [path, xml] of parts) {
    archive.file(path, new TextEncoder().encode(xml), { createFolders: false });
  }
  // Without a JIT, even the fastest DEFLATE level takes three times as long as everything else.
  return archive.generateAsync({ type: 'uint8array', compression: 'STORE' });
}
