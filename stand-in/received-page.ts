import { Hono } from 'hono';
import { html } from 'hono/html';

import { TYPE_LABELS } from '@/libs/rules/model';

import type { DocumentEntry, ExpenseEntry, Ledger } from './ledger';

// `html` escapes every value that is put into it.
type Markup = ReturnType<typeof html>;

function expenseItem(ledger: Ledger, expense: ExpenseEntry): Markup {
  const { quantity, rate, cardId, customerId } = expense;
  const details = [
    expense.date,
    TYPE_LABELS[expense.type],
    quantity && `${quantity} × ${rate}`,
    cardId && `card ${cardId}`,
    customerId && `customer ${customerId}`,
    ...Object.entries(expense.glValues).map(([element, code]) => `${element} ${code}`),
  ];
  const photos = ledger.receipts
    .filter(({ expenseId }) => expenseId === expense.id)
    .map(({ remoteKey }) => `/received/${remoteKey}`)
    .map((path) => html`<a href="${path}"><img src="${path}" alt="Receipt" loading="lazy" /></a>`);
  return html`<li>
    <b>${expense.classId}: ${expense.amount} ${expense.currency}</b>
    <small>${details.filter(Boolean).join(' · ')}</small>
    <p>${expense.note}</p>
    ${photos}
  </li>`;
}

const documentSection = (ledger: Ledger, document: DocumentEntry): Markup =>
  html`<section>
    <h2>${document.serverDocId}: ${document.tripDescription}</h2>
    <small>From ${document.userId}</small>
    <ol>
      ${ledger.expenses
        .filter(({ serverDocId }) => serverDocId === document.serverDocId)
        .map((expense) => expenseItem(ledger, expense))}
    </ol>
  </section>`;

const page = (ledger: Ledger): Markup =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <meta name="color-scheme" content="light dark" />
      <title>Received reports</title>
      <style>
        body {
          max-width: 48rem;
          margin: 2rem auto;
          padding: 0 1rem;
          font-family: system-ui;
        }
        li {
          margin: 1rem 0;
        }
        small {
          display: block;
        }
        p {
          margin: 0.25rem 0;
          white-space: pre-wrap;
        }
        img {
          height: 12rem;
          margin-right: 0.5rem;
        }
      </style>
      <main>
        <h1>Received reports</h1>
        ${ledger.documents.length === 0 && 'Nothing has been uploaded yet.'}
        ${ledger.documents.toReversed().map((document) => documentSection(ledger, document))}
      </main>
    </html>`;

export const createReceivedPage = (ledger: Ledger): Hono =>
  new Hono()
    .get('/', (context) => context.html(page(ledger)))
    .get('/:remoteKey', (context) => {
      const wanted = context.req.param('remoteKey');
      const receipt = ledger.receipts.find(({ remoteKey }) => remoteKey === wanted);
      if (!receipt) return context.notFound();
      return context.body(ledger.readPhoto(receipt), 200, { 'Content-Type': 'image/jpeg' });
    });
