// Draws notices as a banner in the page. Permission is granted when it is first requested.
import { colors, fonts, radii, spacing } from '../../styles';

const PERMISSION_STORAGE_KEY = 'push-permission';
const BANNER_DURATION_MS = 6_000;
const BANNER_STYLE = {
  position: 'fixed',
  top: `${spacing.sm}px`,
  left: '15%',
  width: '70%',
  padding: `${spacing.md}px`,
  border: 'none',
  borderRadius: `${radii.card}px`,
  background: colors.text,
  color: colors.page,
  fontFamily: fonts.medium,
  textAlign: 'left',
  whiteSpace: 'pre',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
};

const listeners = new Set();
let banner = null;

export const pushService = {
  async requestPermission() {
    localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
    return true;
  },

  registerDevice: async () => null,

  async showNotice({ title, body, path }) {
    if (!localStorage.getItem(PERMISSION_STORAGE_KEY)) return;
    banner?.remove();
    const element = document.createElement('button');
    element.dataset.testid = 'push-notice';
    element.textContent = `${title}\n${body}`;
    Object.assign(element.style, BANNER_STYLE);
    element.onclick = () => {
      element.remove();
      listeners.forEach((listener) => listener({ path }));
    };
    banner = document.body.appendChild(element);
    setTimeout(() => element.remove(), BANNER_DURATION_MS);
  },

  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  clearNotices: async () => banner?.remove(),
};
