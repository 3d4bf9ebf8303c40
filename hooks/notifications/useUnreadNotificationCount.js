/** Feeds the dot on the header's bell. */
export function useUnreadNotificationCount() {
  return 0;
}
