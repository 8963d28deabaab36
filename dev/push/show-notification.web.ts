export { showBrowserNotification as showNotification } from '@/lib/browser-notification';
