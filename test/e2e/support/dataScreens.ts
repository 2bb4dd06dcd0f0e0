import { readFile } from 'node:fs/promises';

import { getButton } from './dayLog';

/** Presses `buttonName` and returns the downloaded file, in the form that `chooseFile` takes. */
export async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return createFile(download.suggestedFilename(), await readFile(await download.path()));
}

export function createFile(name, content) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
}

/** `file` is a path or the result of `createFile`. */
export async function chooseFile(page, file) {
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, /^Choose .* file$/).click();
  await (await chooserEvent).setFiles(file);
}
