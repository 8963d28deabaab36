import { html } from '../../text/html';
import { renderHtmlPage, renderParagraph } from '../../text/html-page';
import type { Prescription } from '../schemas';
import { RESPONSIBILITY_NOTICE, toDocument } from './model';
import { estimateLineCount, LINES_PER_PAGE, paginateBlocks } from './pagination';
import { buildPrintBlocks } from './print-blocks';
import { PRINT_STYLES } from './print-styles';

/** In ems of fine print. */
const HEADER_WIDTH_EM = 41;
/** In lines of body text. */
const HEADER_LINE_HEIGHT = 0.75;

/** The printable prescription. `signatureUri` is a data URI, because printing loads no files. */
export function renderPrintHtml(prescription: Prescription, signatureUri: string | null): string {
  const { serialNumber } = prescription;
  const document = toDocument(prescription);
  const { patientName, patientDetails, prescriber, warning } = document;
  const header = `Prescription for ${patientName}, ${patientDetails}, by ${prescriber.name}`;
  const linesPerPage =
    LINES_PER_PAGE - estimateLineCount([header], HEADER_WIDTH_EM) * HEADER_LINE_HEIGHT;
  const pages = paginateBlocks(buildPrintBlocks(document, signatureUri), linesPerPage);

  // A page is a table so that, if it overflows, Chromium repeats its header and footer.
  const body = pages.map(
    (blocks, index) =>
      html`<section class="page">
        <table role="presentation">
          <thead>
            <tr>
              <td>
                <div class="spread fine-print">
                  <div>${header}</div>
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
