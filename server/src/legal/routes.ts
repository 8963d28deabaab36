import { type LegalPageName, legalRoutes } from '@loupe/domain/legal/routes';
import { readFile } from 'node:fs/promises';

import type { ServerConfig } from '../context';
import { type Endpoint, implementRoute, type ResponseWriter } from '../http/endpoint';
import { type LegalDocument, renderLegalPage } from './page';
import { buildPrivacyPolicy } from './privacy';
import { buildTerms } from './terms';

/** Serves the operator's own HTML file if one is set, and otherwise the built-in document. */
function implementLegalRoute(
  name: LegalPageName,
  buildDocument: (config: ServerConfig) => LegalDocument,
): Endpoint {
  return implementRoute(legalRoutes[name], async ({ config }): Promise<ResponseWriter> => {
    const filePath = config.legalFiles?.[name];
    const page = filePath
      ? await readFile(filePath, 'utf8')
      : renderLegalPage(buildDocument(config));
    return (response) => void response.type('html').send(page);
  });
}

export const legalEndpoints = [
  implementLegalRoute('terms', buildTerms),
  implementLegalRoute('privacy', buildPrivacyPolicy),
];
