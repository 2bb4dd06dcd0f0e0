/** Performs and counts a user's actions. An action is one tap or one typed string. */
export function createActionCounter(page) {
  return {
    count: 0,
    async tap(locator) {
      this.count += 1;
      await locator.click();
    },
    /** Types into whichever field has focus; focusing another field costs a tap. */
    async type(text) {
      this.count += 1;
      await page.locator('input:focus, textarea:focus').waitFor();
      await page.keyboard.type(text);
    },
  };
}
