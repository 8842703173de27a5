export interface AnnouncementProps {
  /** A new `id` repeats an unchanged `text`. */
  id?: string;
  text?: string;
}
