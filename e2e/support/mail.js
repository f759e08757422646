import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

// Django's file backend writes this line after each message.
const MESSAGE_TERMINATOR = `${'-'.repeat(79)}\n`;

function parseMessage(source) {
  const [headers, ...bodyParts] = source.split('\n\n');
  const unfoldedHeaders = headers.replace(/\n\s+/g, ' ');
  const readHeader = (name) => new RegExp(`^${name}: (.*)$`, 'm').exec(unfoldedHeaders)[1];
  return { to: readHeader('To'), subject: readHeader('Subject'), body: bodyParts.join('\n\n') };
}

/** Returns the messages sent to `address` as `{to, subject, body}`, oldest first. */
export async function listMail({ mailDirectory }, address) {
  const fileNames = (await readdir(mailDirectory)).sort();
  const contents = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(mailDirectory, fileName), 'utf8')),
  );
  return contents
    .flatMap((content) => content.split(MESSAGE_TERMINATOR).slice(0, -1))
    .map(parseMessage)
    .filter((message) => message.to === address);
}

/** Waits until the worker has sent a message to `address`, and returns the latest. */
export async function waitForMail(server, address) {
  await expect.poll(() => listMail(server, address), { timeout: 60_000 }).not.toEqual([]);
  return (await listMail(server, address)).at(-1);
}
