import { createStore } from 'zustand';

export type Banner = {
  tone: 'accent' | 'good' | 'bad';
  title: string;
  body?: string;
  /** The app path that tapping the banner opens. */
  targetRoute?: string;
  /** Runs when a tap opens `targetRoute`. */
  onOpen?: () => void;
};

export type Banners = ReturnType<typeof createBanners>;

/** The one transient message at the top of the screen. A new one replaces it. */
export function createBanners() {
  const store = createStore<{ banner: Banner | null }>(() => ({ banner: null }));
  return {
    store,
    showBanner: (banner: Banner) => store.setState({ banner }),
    hideBanner: () => store.setState({ banner: null }),
  };
}
