import { openInBrowser } from '../services/browser';
import { useServices } from './useServices';

export const LEGAL_PAGES = [
  { slug: 'terms', title: 'Terms' },
  { slug: 'community-rules', title: 'Community rules' },
  { slug: 'privacy', title: 'Privacy policy' },
];

/** Returns a function that opens one of LEGAL_PAGES, by slug, in the in-app browser. */
export function useOpenLegalPage() {
  const { config } = useServices();
  return (slug) => openInBrowser(`${config.apiUrl}/legal/${slug}`);
}
