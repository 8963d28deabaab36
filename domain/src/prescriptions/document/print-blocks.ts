import { type Html, html } from '../../text/html';
import { renderParagraph } from '../../text/html-page';
import { type LabelledText, type PrescriptionDocument, QR_CODE_CAPTION } from './model';
import { type Block, estimateLineCount, MAX_BLOCK_LINES, splitText } from './pagination';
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

function markContinuation(heading: string, partIndex: number): string {
  return partIndex === 0 ? heading : `${heading} (continued)`;
}

function buildLabelledText({ label, text }: LabelledText): Block<Html>[] {
  return splitText(text, TEXT_WIDTH_EM, MAX_BLOCK_LINES).map((part, index) => ({
    lineCount: estimateLineCount([part], TEXT_WIDTH_EM) + BLOCK_PADDING_LINES,
    content: html`<div class="block labelled">
      <div class="secondary">${markContinuation(label, index)}</div>
      ${renderParagraph(part)}
    </div>`,
  }));
}

function buildMedicine(medicine: PrescriptionDocument['medicines'][number]): Block<Html>[] {
  const { number, product, directions } = medicine;
  const maxLineCount = MAX_BLOCK_LINES - estimateLineCount([product], MEDICINE_WIDTH_EM);
  const parts = splitText(directions.join('\n'), MEDICINE_WIDTH_EM, maxLineCount);
  // A medicine in a draft may have no directions yet.
  return (parts.length > 0 ? parts : ['']).map((part, index) => {
    const heading = markContinuation(product, index);
    return {
      lineCount: estimateLineCount([heading, part], MEDICINE_WIDTH_EM) + BLOCK_PADDING_LINES,
      content: html`<div class="block medicine">
        <b>${number}.</b>
        <div>${renderParagraph(heading, 'product')} ${renderParagraph(part)}</div>
      </div>`,
    };
  });
}

function renderQrCode(url: string): Html {
  const { size, path } = buildQrCode(url);
  return html`<a class="qr-code fine-print" href="${url}">
    <svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}" /></svg>
    ${QR_CODE_CAPTION}
  </a>`;
}

/** Joins the sign-off to `block`, so that the signature is never alone on a page. */
function appendSignOff(
  block: Block<Html>,
  { prescriber, verifyUrl }: PrescriptionDocument,
  signatureUri: string | null,
): Block<Html> {
  // A draft is unsigned.
  if (!verifyUrl) return block;
  const signOff = html`<div class="block spread sign-off">
    ${renderQrCode(verifyUrl)}
    <div>
      ${signatureUri && html`<img src="${signatureUri}" alt="Signature" />`}
      <div>Signed electronically</div>
      <b>${prescriber.name}</b>
    </div>
  </div>`;
  return {
    content: html`${[block.content, signOff]}`,
    lineCount: block.lineCount + SIGN_OFF_LINES,
  };
}

export function buildPrintBlocks(
  document: PrescriptionDocument,
  signatureUri: string | null,
): Block<Html>[] {
  const blocks = [
    buildLetterhead(document),
    ...document.openingTexts.flatMap(buildLabelledText),
    ...document.medicines.flatMap(buildMedicine),
    ...document.closingTexts.flatMap(buildLabelledText),
  ];
  return blocks.map((block) =>
    block === blocks.at(-1) ? appendSignOff(block, document, signatureUri) : block,
  );
}
