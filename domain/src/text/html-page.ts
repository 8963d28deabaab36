import { Html, html } from './html';

// Only the device's own fonts are used, so the page loads nothing and covers every script.
const BASE_STYLES = new Html(`
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-text-size-adjust: 100%; }
  body { font-family: Helvetica, Arial, sans-serif; color: #26190f; overflow-wrap: anywhere; }
  p { width: fit-content; white-space: pre-wrap; unicode-bidi: plaintext; }
  .secondary { color: #6b5a4e; }
`);

/** A complete, self-contained page that search engines are told not to index. */
export function renderHtmlPage(title: string, styles: Html, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title}</title>
        <style>
          ${[BASE_STYLES, styles]}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

/** Keeps the spaces and line breaks of `text`, and gives each line the direction of its first letter. */
export function renderParagraph(text: string, className = ''): Html {
  return html`<p dir="auto" class="${className}">${text}</p>`;
}
