import path from 'node:path';

import { runPython } from '../dev/server/python.js';

const SCRIPT_PATH = path.resolve('test/read_workbook.py');

/** Reads the .xlsx file in `bytes` with openpyxl. A cell type is s(tring), n(umber) or d(ate). */
export async function readWorkbook(bytes) {
  return JSON.parse(await runPython([SCRIPT_PATH], { input: Buffer.from(bytes) }));
}
