import { readFileSync } from 'node:fs';

import { FIELD_LABELS, getColumnLabel } from '../columns.js';

describe('getColumnLabel', () => {
  test.each([
    [0, 'Column A'],
    [25, 'Column Z'],
    [26, 'Column AA'],
    [52, 'Column BA'],
  ])('names index %d without a header %s', (index, expectedLabel) => {
    expect(getColumnLabel({ index, header: '' })).toBe(expectedLabel);
  });
});

describe('FIELD_LABELS', () => {
  test('has a label for each field of the API', () => {
    const schema = readFileSync('src/services/api/schema.d.ts', 'utf8');
    const apiFields = /\bFieldEnum: (.*);/.exec(schema)[1].match(/\w+/g);

    expect(Object.keys(FIELD_LABELS).sort()).toEqual(apiFields.sort());
  });
});
