import { Html, html } from '@loupe/domain/text/html';
import { renderHtmlPage } from '@loupe/domain/text/html-page';

export type LegalDocument = {
  title: string;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
};

const STYLES = new Html(`
  body { max-width: 40rem; margin: 0 auto; padding: 24px 20px 48px; background: #fdf8f3;
    font: 1rem/1.55 system-ui, sans-serif; }
  header { color: #b4421a; font-size: 1.25rem; font-weight: 700; }
  h1 { margin: 16px 0 8px; font-size: 1.75rem; line-height: 1.2; }
  h2 { margin: 32px 0 8px; font-size: 1.15rem; line-height: 1.3; }
  p { margin: 0 0 12px; }
`);

export function renderLegalPage({ title, introduction, sections }: LegalDocument): string {
  const sectionsHtml = sections.map(
    ({ heading, paragraphs }, index) => html`
      <h2>${index + 1}. ${heading}</h2>
      ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    `,
  );
  const body = html`<header>Loupe</header>
    <main>
      <h1>${title}</h1>
      <p>${introduction}</p>
      ${sectionsHtml}
    </main>`;
  return renderHtmlPage(`${title} · Loupe`, STYLES, body);
}
