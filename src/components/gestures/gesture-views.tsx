export { PhotoPager, SheetPanel } from './chunk';

/** A phone has the whole bundle, so there is nothing to fetch. */
export function GestureViewPrefetch() {
  return null;
}
