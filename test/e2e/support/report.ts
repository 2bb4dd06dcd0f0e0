/** Presses the Report screen's button, and returns the HTML of the document that was printed. */
export async function printReport(page) {
  await page.evaluate(() => {
    // A capturing listener runs before the app's own load listener, which calls `print`.
    document.addEventListener(
      'load',
      ({ target }) =>
        target.contentWindow?.addEventListener('beforeprint', () => {
          globalThis.printedHtml = `<!doctype html>${target.contentDocument.documentElement.outerHTML}`;
        }),
      { capture: true },
    );
  });
  await page.getByRole('button', { name: 'Print or save as PDF' }).click();
  return (await page.waitForFunction(() => globalThis.printedHtml)).jsonValue();
}
