import { type LegalPageName, legalRoutes } from '@loupe/domain/legal/routes';
import { readFile } from 'node:fs/promises';

import type { ServerConfig } from '../context';
import { type Endpoint, implementRoute } from '../http/endpoint';
import { type LegalDocument, renderLegalPage } from './page';
import { buildPrivacyPolicy } from './privacy';
import { buildTerms } from './terms';

/** Serves the operator's own HTML file if one is set, and otherwise the built-in document. */
function implementLegalRoute(
  name: LegalPageName,
  buildDocument: (config: ServerConfig) => LegalDocument,
): Endpoint {
  return implementRoute(legalRoutes[name], ({ config }) => {
    const filePath = config.legalFiles?.[name];
    return filePath ? readFile(filePath, 'utf8') : renderLegalPage(buildDocument(config));
  });
}

export const legalEndpoints = [
  implementLegalRoute('terms', buildTerms),
  implementLegalRoute('privacy', buildPrivacyPolicy),
];
