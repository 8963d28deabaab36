import { type LegalPageName, legalRoutes } from '@loupe/domain/legal/routes';
import { openBrowserAsync } from 'expo-web-browser';

import { colors } from '@/constants/theme';

export function openLegalPage(apiUrl: string, name: LegalPageName): void {
  void openBrowserAsync(apiUrl + legalRoutes[name].path, {
    toolbarColor: colors.page,
    controlsColor: colors.accent,
  });
}
