import { createAcceptedBooking, createRequestedBooking } from '../support/bookings';
import { createApprovedPractitioner, createPendingPractitioner } from '../support/practitioners';
import { createRule } from '../support/ranges';
import { expectAccessible } from './accessibility-steps';
import { addWeeklyHours, fillRange, openPreview } from './availability-steps';
import { expect, getButton, openApp, openTab, test } from './fixtures';
import { dropNextReply } from './lost-reply-steps';
import { waitForSocket } from './socket-steps';

const MONDAY_RULE = createRule(1, '10:00-11:00');

async function openAvailability(page, server, rules) {
  const practice = { server, practitioner: await createApprovedPractitioner(server, {}, rules) };
  await openApp(page, practice, '/availability');
  return practice;
}

function getDate(page, name: string) {
  return page.getByRole('checkbox', { name });
}

test('acceptance 3: availability is locked, with a pending banner, until approval', async ({
  page,
  server,
}) => {
  await openApp(page, { server, practitioner: await createPendingPractitioner(server) });

  await openTab(page, 'Availability');

  await expect(page.getByRole('heading', { name: 'Availability is locked' })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Pending review' })).toBeVisible();
  await expect(getButton(page, /^Add hours/)).toHaveCount(0);
  await expectAccessible(page);
});

test('acceptance 4: Monday 10:00–11:10 previews three slots that end at 11:00', async ({
  page,
  server,
}) => {
  await openAvailability(page, server, []);

  await addWeeklyHours(page, 'Monday', '10:00', '11:10');

  const slots = await openPreview(page, 'Mon 18 Jan');
  await expect(slots).toContainText(['10:00–10:20 am', '10:20–10:40 am', '10:40–11:00 am']);
  await expect(slots).toHaveCount(3);
  await expect(page.getByRole('radio')).toHaveCount(14);
});

test('acceptance 5: an overlapping range is refused with both ranges named', async ({
  page,
  server,
}) => {
  const { practitioner } = await openAvailability(page, server, [MONDAY_RULE]);

  await addWeeklyHours(page, 'Monday', '10:30', '12:00');

  await expect(page.getByRole('alert')).toContainText(
    'Monday 10:30 am–12:00 pm overlaps 10:00–11:00 am.',
  );
  expect((await practitioner.get('/me/availability')).rules).toMatchObject([MONDAY_RULE]);
});

test('hours that are edited to end at midnight are copied to other days', async ({
  page,
  server,
}) => {
  const { practitioner } = await openAvailability(page, server, [MONDAY_RULE]);
  await getButton(page, 'Edit Monday 10:00–11:00 am').click();
  await fillRange(page, '22:00', '00:00');
  await getButton(page, 'Save hours').click();

  await getButton(page, 'Copy Monday to other days').click();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await getButton(page, 'Copy hours').click();

  await expect(getButton(page, 'Edit Sunday 10:00 pm–12:00 am')).toBeVisible();
  const { rules } = await practitioner.get('/me/availability');
  expect(rules).toMatchObject([0, 1, 3].map((weekday) => createRule(weekday, '22:00-24:00')));
});

test('a holiday is blocked as a range of dates, and removed as one', async ({ page, practice }) => {
  await openApp(page, practice, '/availability');
  await openTab(page, 'Dates');
  await getDate(page, 'Thursday 14 January').click();
  await getDate(page, 'Saturday 16 January').click();
  await getButton(page, 'Block time').click();
  await getButton(page, 'Block').click();

  await openTab(page, 'Preview');
  await expect(page.getByRole('radio', { name: '36 blocked' })).toContainText(['14', '15', '16']);

  await openTab(page, 'Dates');
  await getButton(page, /^Remove Thu 14 Jan – Sat 16 Jan/).click();
  await getButton(page, 'Remove').click();
  await openTab(page, 'Preview');
  await expect(page.getByRole('radio', { name: '36 open' })).toHaveCount(14);
});

test('a block lists the bookings that it leaves standing', async ({ page, practice }) => {
  await createAcceptedBooking(practice);
  await openApp(page, practice, '/availability');
  await openTab(page, 'Dates');
  await getDate(page, 'Monday 11 January').click();
  await getButton(page, 'Block time').click();
  await page.getByRole('checkbox', { name: 'All day' }).click();
  await fillRange(page, '10:00', '10:30');
  await getButton(page, 'Block').click();

  const list = page.getByRole('dialog', { name: 'These bookings still stand' });
  await expect(getButton(list, /Meera.*Mon 11 Jan, 10:00–10:20 am/)).toBeVisible();
  await getButton(list, 'Close').click();
  await expect(await openPreview(page, 'Mon 11 Jan')).toContainText(['Booked', 'Blocked', 'Open']);
});

test('the preview follows a booking without a refresh', async ({ page, practice }) => {
  await openApp(page, practice, '/availability');
  const firstSlot = (await openPreview(page, 'Mon 11 Jan')).first();

  const { id } = await createRequestedBooking(practice);
  await expect(firstSlot).toContainText('Held');
  await practice.practitioner.post(`/bookings/${id}/accept`);
  await expect(firstSlot).toContainText('Booked');
});

test('an edit never overwrites hours that another device saved', async ({ page, server }) => {
  const { practitioner } = await openAvailability(page, server, []);
  await page.route(
    ({ pathname }) => pathname === '/me/availability',
    async (route) => {
      const isFirstSave = route.request().postDataJSON()?.rules.length === 1;
      if (isFirstSave)
        await practitioner.put('/me/availability', { rules: [MONDAY_RULE], overrides: [] });
      await route.continue();
    },
  );

  await addWeeklyHours(page, 'Friday', '18:00', '19:00');
  await expect(page.getByRole('alert')).toContainText('Your hours changed');
  await expect(page.getByText('10:00–11:00 am')).toBeVisible();
  await getButton(page, 'Save hours').click();

  await expect(getButton(page, /^Edit (Monday|Friday)/)).toHaveCount(2);
});

test('saving again after a lost reply does not overlap the first save', async ({
  page,
  server,
}) => {
  const { practitioner } = await openAvailability(page, server, []);
  await dropNextReply(page, 'PUT', '**/me/availability?*');
  await addWeeklyHours(page, 'Monday', '10:00', '11:00');
  await expect(page.getByText('10:00–11:00 am')).toBeVisible();

  await getButton(page, 'Save hours').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await practitioner.get('/me/availability')).rules).toMatchObject([MONDAY_RULE]);
});

test('the preview gains a day at midnight', async ({ page, server }) => {
  server.setTime('2027-01-11T23:59:00+05:30');
  await waitForSocket(await openAvailability(page, server, [MONDAY_RULE]));
  await openPreview(page, 'Sun 24 Jan');

  server.setTime('2027-01-12T00:01:00+05:30');

  await expect(page.getByRole('radio', { name: 'Mon 25 Jan: 3 open' })).toBeVisible();
});

test('a week of the preview is seven full touch targets at 320 wide', async ({
  page,
  practice,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, practice, '/availability');
  await openTab(page, 'Preview');

  const monday = await page.getByRole('radio', { name: 'Mon 11 Jan' }).boundingBox();
  const sunday = await page.getByRole('radio', { name: 'Sun 17 Jan' }).boundingBox();

  expect(sunday).toMatchObject({ x: 270, y: monday.y, width: 44 });
});
