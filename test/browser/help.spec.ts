import { answerTicket, createTicket, TICKET } from '../support/tickets';
import { expect, getButton, openApp, openTab, test } from './fixtures';
import { dropNextReply } from './lost-reply-steps';
import { chooseFile, createImageFile } from './profile-steps';

async function fillTicketForm(page, practice) {
  await openApp(page, practice, '/help');
  await getButton(page, 'Contact support').click();
  await page.getByRole('radio', { name: TICKET.category }).click();
  await page.getByLabel('Subject').fill(TICKET.subject);
  await page.getByLabel('Message').fill(TICKET.message);
}

async function reopenTicketForm(page) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Contact support').click();
}

test('searching the FAQ finds an answer', async ({ page, practice }) => {
  await openApp(page, practice, '/account');
  await getButton(page, /^Help and support/).click();

  await page.getByLabel('Search questions').fill('What is the Commission?');
  await getButton(page, /^When do I get paid/).click();

  await expect(page.getByText('less 15% commission')).toBeVisible();
  await expect(getButton(page, 'What works offline?')).toBeHidden();
});

test('a ticket reaches support with its screenshot, and is listed with the answer', async ({
  page,
  practice,
}) => {
  await fillTicketForm(page, practice);
  await chooseFile(page, 'Add a screenshot', await createImageFile());
  await expect(getButton(page, 'Remove screenshot')).toBeVisible();

  await getButton(page, 'Send ticket').click();

  await expect(page.getByText('Sent to support')).toBeVisible();
  const [ticket] = (await practice.server.office.get('/office/tickets')).items;
  expect(ticket).toMatchObject({ ...TICKET, attachmentUrl: expect.stringMatching(/^\/files\//) });
  await getButton(page, 'Back').click();
  await openTab(page, 'Your tickets');
  await answerTicket(practice, ticket.id);
  await expect(getButton(page, /^Payout is late.*We sent it today.*Answered/)).toBeVisible();
});

test('a ticket whose reply is lost stays a draft until it is resent, once', async ({
  page,
  practice,
}) => {
  await fillTicketForm(page, practice);
  await dropNextReply(page, 'POST', '**/tickets');
  await getButton(page, 'Send ticket').click();
  await expect(page.getByRole('alert')).toContainText("We can't reach Loupe");
  await reopenTicketForm(page);
  await expect(page.getByLabel('Message')).toHaveValue(TICKET.message);

  await getButton(page, 'Send ticket').click();

  await expect(page.getByText('Sent to support')).toBeVisible();
  expect((await practice.practitioner.get('/tickets')).items).toHaveLength(1);
  await reopenTicketForm(page);
  await expect(page.getByLabel('Message')).toHaveValue('');
});

test('a screenshot that finishes uploading closes the question about leaving', async ({
  page,
  practice,
}) => {
  await openApp(page, practice, '/help/contact');
  await page.route('**/files', async (route) => {
    await getButton(page, 'Back').click();
    await expect(page.getByRole('dialog', { name: 'Stop the upload?' })).toBeVisible();
    await route.continue();
  });

  await chooseFile(page, 'Add a screenshot', await createImageFile());

  await expect(getButton(page, 'Remove screenshot')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('replying to an answer sends the ticket back to support', async ({ page, practice }) => {
  const { id } = await answerTicket(practice, (await createTicket(practice)).id);
  await openApp(page, practice, `/help/tickets/${id}`);

  await page.getByLabel('Your reply').fill('Still <b>nothing</b>');
  await getButton(page, 'Send reply').click();

  await expect(page.getByText('Sent to support')).toBeVisible();
  await expect(page.getByLabel('Your reply')).toHaveValue('');
  await expect(page.getByText('Still <b>nothing</b>')).toBeVisible();
});
