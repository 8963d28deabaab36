// The views that need Reanimated and Gesture Handler, which are a quarter of the web build. They are
// one chunk, because Expo would move the libraries that two chunks share into the first download.
export { PhotoPager } from '@/components/photos/photo-pager';
export { SheetPanel } from '@/components/ui/sheet-panel';
