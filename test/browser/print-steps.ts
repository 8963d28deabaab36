import type { Page } from '@playwright/test';

/** Runs `startPrinting`, and returns the frame's document in place of opening the print dialog. */
export async function capturePrinting(page: Page, startPrinting: () => Promise<void>) {
  const capture = await page.evaluateHandle(() => ({
    result: new Promise<{ title: string; text: string }>((resolve) => {
      const replacePrint = ({ target: { contentWindow, contentDocument } }: any) => {
        if (!contentWindow) return;
        contentWindow.print = () =>
          resolve({ title: contentDocument.title, text: contentDocument.body.textContent });
      };
      document.addEventListener('load', replacePrint, true);
    }),
  }));
  await startPrinting();
  return capture.evaluate(({ result }) => result);
}
