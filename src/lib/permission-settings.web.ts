import type { PermissionSettings } from './permission-settings';

/** A page cannot link to the browser's settings, so it says where they are. */
export const permissionSettings: PermissionSettings = {
  location: "this site's settings, beside your browser's address bar",
};
