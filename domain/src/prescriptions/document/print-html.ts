import { type Html, html } from '../../text/html';
import type { Prescription } from '../schemas';
import { renderHtmlPage, renderParagraph } from './html-page';
import {
  type LabelledText,
  type PrescriptionDocument,
  QR_CODE_CAPTION,
  RESPONSIBILITY_NOTICE,
  toDocument,
} from './model';
import { type Block, estimateLineCount, LINES_PER_PAGE, paginateBlocks } from './pagination';
import { PRINT_STYLES } from './print-styles';
import { buildQrCode } from './qr-code';

// Heights in lines of body text.
const BLOCK_PADDING_LINES = 0.4;
const LETTERHEAD_PADDING_LINES = 3.5;
const SIGN_OFF_LINES = 7;
// Widths in ems of body text.
const MEDICINE_WIDTH_EM = 44;
const TEXT_WIDTH_EM = 37;

function buildLetterhead(document: PrescriptionDocument): Block<Html> {
  const { prescriber, credentials, patientName, patientDetails, date } = document;
  const texts = [prescriber.name, credentials, prescriber.clinicAddress ?? '', patientName];
  return {
    lineCount: estimateLineCount(texts, TEXT_WIDTH_EM) + LETTERHEAD_PADDING_LINES,
    content: html`<div class="block">
      <div class="letterhead">
        <h1>${prescriber.name}</h1>
        <div class="secondary">${credentials}</div>
        ${prescriber.clinicAddress && renderParagraph(prescriber.clinicAddress, 'secondary')}
      </div>
      <div class="spread">
        <div><b>${patientName}</b>, ${patientDetails}</div>
        <div>${date}</div>
      </div>
    </div>`,
  };
}

function buildLabelledText({ label, text }: LabelledText): Block<Html>[] {
  // A text that no page can hold is divided at its line breaks.
  const isTooTall = estimateLineCount([text], TEXT_WIDTH_EM) > LINES_PER_PAGE;
  return (isTooTall ? text.split(/\n+/) : [text]).map((paragraph, index) => ({
    lineCount: estimateLineCount([paragraph], TEXT_WIDTH_EM) + BLOCK_PADDING_LINES,
    content: html`<div class="block labelled">
      <div class="secondary">${index === 0 && label}</div>
      ${renderParagraph(paragraph)}
    </div>`,
  }));
}

function buildMedicine(medicine: PrescriptionDocument['medicines'][number]): Block<Html> {
  const { number, product, directions } = medicine;
  return {
    lineCount: estimateLineCount([product, ...directions], MEDICINE_WIDTH_EM) + BLOCK_PADDING_LINES,
    content: html`<div class="block medicine">
      <b>${number}.</b>
      <div>
        ${renderParagraph(product, 'product')} ${directions.map((text) => renderParagraph(text))}
      </div>
    </div>`,
  };
}

function renderQrCode(url: string): Html {
  const { size, path } = buildQrCode(url);
  return html`<a class="qr-code fine-print" href="${url}">
    <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}" /></svg>
    ${QR_CODE_CAPTION}
  </a>`;
}

function buildSignOff(document: PrescriptionDocument, signatureUri: string | null): Block<Html>[] {
  // A draft is unsigned.
  if (!document.verifyUrl) return [];
  const content = html`<div class="block spread sign-off">
    ${renderQrCode(document.verifyUrl)}
    <div>
      ${signatureUri && html`<img src="${signatureUri}" alt="Signature" />`}
      <div>Signed electronically</div>
      <b>${document.prescriber.name}</b>
    </div>
  </div>`;
  return [{ content, lineCount: SIGN_OFF_LINES }];
}

/** The printable prescription. `signatureUri` is a data URI, because printing loads no files. */
export function renderPrintHtml(prescription: Prescription, signatureUri: string | null): string {
  const { serialNumber } = prescription;
  const document = toDocument(prescription);
  const { patientName, patientDetails, prescriber, warning } = document;
  const pages = paginateBlocks([
    buildLetterhead(document),
    ...document.openingTexts.flatMap(buildLabelledText),
    ...document.medicines.map(buildMedicine),
    ...document.closingTexts.flatMap(buildLabelledText),
    ...buildSignOff(document, signatureUri),
  ]);

  // A page is a table so that, if it overflows, Chromium repeats its header and footer.
  const body = pages.map(
    (blocks, index) =>
      html`<section class="page">
        <table role="presentation">
          <thead>
            <tr>
              <td>
                <div class="spread fine-print">
                  <div>
                    Prescription for ${patientName}, ${patientDetails}, by ${prescriber.name}
                  </div>
                  <div>${serialNumber} · Page ${index + 1} of ${pages.length}</div>
                </div>
                ${warning && renderParagraph(warning, 'warning')}
              </td>
            </tr>
          </thead>
          <tbody>
            <tr>
              <td>${blocks}</td>
            </tr>
          </tbody>
          <tfoot>
            <tr>
              <td><footer class="fine-print">${RESPONSIBILITY_NOTICE}</footer></td>
            </tr>
          </tfoot>
        </table>
      </section>`,
  );
  return renderHtmlPage(`Prescription ${serialNumber}`, PRINT_STYLES, html`${body}`);
}
