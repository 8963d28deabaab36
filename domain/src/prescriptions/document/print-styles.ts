import { Html } from '../../text/html';

// The estimates in pagination.ts assume this font size, line height and margin.
export const PRINT_STYLES = new Html(`
  @page { size: A4; margin: 40pt; }
  body { font-size: 10.5pt; line-height: 15pt; }
  @media screen {
    body { max-width: 595pt; margin: auto; padding: 16px; }
    .page + .page { margin-top: 32px; }
  }
  .page + .page { break-before: page; }
  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  td { padding: 0; }
  .block { break-inside: avoid; padding-top: 6pt; }
  .spread { display: flex; justify-content: space-between; gap: 12pt; }
  .spread > :last-child { flex: none; max-width: 60%; text-align: right; }
  .fine-print { font-size: 8.5pt; line-height: 11pt; color: #6b5a4e; }
  .warning { margin-top: 4pt; padding: 2pt 8pt; border: 1.5pt solid; color: #b0232f; font-weight: bold; }
  .letterhead { margin-bottom: 8pt; padding: 6pt 0 8pt; border-bottom: 1.5pt solid #b4421a; }
  h1 { font-size: 17pt; line-height: 22pt; color: #8f3212; }
  .labelled { display: grid; grid-template-columns: 92pt 1fr; column-gap: 8pt; }
  .medicine { display: grid; grid-template-columns: 22pt 1fr; }
  .labelled + .medicine, .medicine + .labelled { margin-top: 7pt; border-top: 0.5pt solid #e6d5c6; }
  .product { font-weight: bold; }
  .sign-off { align-items: flex-end; padding-top: 12pt; }
  .sign-off img { max-width: 150pt; max-height: 48pt; }
  .qr-code { display: flex; align-items: center; text-decoration: none; }
  .qr-code svg { flex: none; width: 90pt; height: 90pt; }
  footer { margin-top: 10pt; padding-top: 6pt; border-top: 0.5pt solid #e6d5c6; }
`);
