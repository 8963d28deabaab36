// The page that a pharmacist reaches from the QR code. Anyone who holds the paper can open it, so it
// leaves out the patient's name and all free text that could describe them.
import { Html, html } from '../../text/html';
import { renderHtmlPage, renderParagraph } from '../../text/html-page';
import { formatProduct, listDirections } from '../medicine-line';
import type { MedicineLine, Prescription } from '../schemas';
import { RESPONSIBILITY_NOTICE, toDocument } from './model';

const PAGE_TITLE = 'Loupe prescription check';

const STYLES = new Html(`
  body { max-width: 520px; margin: auto; padding: 20px; line-height: 1.4; background: #fdf8f3; }
  main { display: grid; gap: 16px; }
  h1 { padding: 20px; border-radius: 24px; font-size: 22px; color: #b0232f; background: #fce5e5; }
  h1.current { color: #1b6b47; background: #e3f3ea; }
  h2 { font-size: 18px; }
  dl, ol { display: grid; gap: 12px; padding: 20px; border-radius: 24px; background: #fff; }
  dl { grid-template-columns: max-content 1fr; }
  ol { padding-left: 44px; }
  dt { color: #6b5a4e; }
  .product, ::marker { font-weight: bold; }
`);

/** "M. I." for "Meera Iyer". */
function formatInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return initials.map((letter) => `${letter.toUpperCase()}.`).join(' ');
}

function renderMedicine(line: MedicineLine): Html {
  const directions = listDirections({ ...line, site: '', instructions: '' });
  return html`<li>
    ${renderParagraph(formatProduct(line), 'product')}
    ${directions.map((text) => renderParagraph(text))}
  </li>`;
}

function renderCheckPage(content: Html): string {
  const body = html`<main>
    <div class="secondary">${PAGE_TITLE}</div>
    ${content}
  </main>`;
  return renderHtmlPage(PAGE_TITLE, STYLES, body);
}

export function renderVerificationHtml(prescription: Prescription): string {
  const { warning, prescriber, patientName, date } = toDocument(prescription);
  const { state, serialNumber, medicines } = prescription;
  const medicineList = html`<ol>
    ${medicines.map(renderMedicine)}
  </ol>`;
  return renderCheckPage(html`
    <h1 class="${state}">${warning ?? 'This prescription is current.'}</h1>
    <dl>
      <dt>Serial number</dt>
      <dd>${serialNumber}</dd>
      <dt>Date</dt>
      <dd>${date}</dd>
      <dt>Prescriber</dt>
      <dd><b>${prescriber.name}</b><br />${prescriber.degrees.join(', ')}</dd>
      <dt>Registration</dt>
      <dd>${prescriber.registrationNo}</dd>
      <dt>Patient</dt>
      <dd><bdi>${formatInitials(patientName)}</bdi></dd>
    </dl>
    <h2>Medicines</h2>
    ${medicines.length > 0 ? medicineList : renderParagraph('No medicines were prescribed.')}
    <small class="secondary">${RESPONSIBILITY_NOTICE}</small>
  `);
}

export function renderUnknownCodeHtml(): string {
  return renderCheckPage(html`
    <h1>No prescription matches this code.</h1>
    <div>Scan it again. If that fails too, contact the prescriber before you dispense.</div>
  `);
}
