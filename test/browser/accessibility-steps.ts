import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, getButton } from './fixtures';

async function listSeriousViolations(page: Page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Polls, because text that is still fading in fails the contrast rule. */
export function expectAccessible(page: Page) {
  return expect.poll(() => listSeriousViolations(page)).toEqual([]);
}

/** Opens a sheet or dialog with one button, checks it, and closes it with another. */
export async function expectAccessibleDialog(
  page: Page,
  openLabel: string | RegExp,
  closeLabel = 'Close',
) {
  await getButton(page, openLabel).click();
  await expect(getButton(page, closeLabel)).toHaveCount(1);
  await expectAccessible(page);
  await getButton(page, closeLabel).click();
  await expect(getButton(page, closeLabel)).toHaveCount(0);
}

/** Returns a list that collects the page's console warnings and errors from now on. */
export function collectConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) problems.push(message.text());
  });
  return problems;
}
