/** The response of `POST /corporations/:id/feed-token`. `POST /me/feed-token` adds the `user`. */
export interface FeedTokenResponse {
  /** The URL of the iCalendar file. Without its ".ics" it is the URL of the landing page. */
  feedUrl: string;
}
