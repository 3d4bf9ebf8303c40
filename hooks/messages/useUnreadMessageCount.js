/** Feeds the badge of the Inbox tab. */
export function useUnreadMessageCount() {
  return 0;
}
