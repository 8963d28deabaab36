import { searchFaqs } from '@loupe/domain/support/faq-search';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signIn } from '../support/practitioners';
import { setUpServer } from '../support/test-server';

async function listFaqs(testContext, options?) {
  const practitioner = await signIn(await setUpServer(testContext, options));
  return (await practitioner.get('/faqs?limit=100')).items;
}

test('FAQs are paged in order', async (t) => {
  const practitioner = await signIn(await setUpServer(t));

  const { nextCursor } = await practitioner.get('/faqs?limit=2');
  const { items } = await practitioner.get(`/faqs?limit=2&cursor=${nextCursor}`);

  assert.deepEqual([items[0].order, items[1].order], [3, 4]);
});

test("answers quote the deployment's commission and currency", async (t) => {
  const faqs = await listFaqs(t, { currency: 'JPY', commissionBps: 1750 });

  assert.match(JSON.stringify(faqs), /17\.5% commission.*from ¥500 up/);
});

test('search puts the answer to a typed question first', async (t) => {
  const faqs = await listFaqs(t);
  const expectedQuestions = {
    '  COMMISSION ': 'When do I get paid, and what is the commission?',
    'Why did my withdrawal fail?': 'What if a withdrawal fails?',
    'failed withdrawals': 'What if a withdrawal fails?',
    'patient doesn’t join': "What happens if the patient doesn't join?",
    'no show': "What happens if the patient doesn't join?",
    'change fees': 'How do I change my fee or the length of a visit?',
    holiday: 'How do I take time off?',
  };

  for (const [query, expectedQuestion] of Object.entries(expectedQuestions)) {
    assert.equal(searchFaqs(faqs, query)[0]?.question, expectedQuestion, query);
  }
});

test('a blank search keeps every FAQ in order', async (t) => {
  const faqs = await listFaqs(t);

  assert.deepEqual(searchFaqs(faqs, '  '), faqs);
});
