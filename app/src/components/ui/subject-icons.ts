import type { IconTileProps } from './IconTile';

/** The icon and tone that stand for each of the app's subjects, on every screen. */
export const subjectIcons = {
  activity: { icon: 'time-outline', tone: 'neutral' },
  bookings: { icon: 'calendar-outline', tone: 'accent' },
  chat: { icon: 'chatbubbles-outline', tone: 'info' },
  closures: { icon: 'ban-outline', tone: 'danger' },
  documents: { icon: 'folder-open-outline', tone: 'warning' },
  feedback: { icon: 'thermometer-outline', tone: 'pink' },
  floorPlans: { icon: 'location-outline', tone: 'info' },
  help: { icon: 'help-buoy-outline', tone: 'peach' },
  joinRequests: { icon: 'person-add-outline', tone: 'success' },
  members: { icon: 'people-outline', tone: 'success' },
  messageReports: { icon: 'flag-outline', tone: 'warning' },
  news: { icon: 'megaphone-outline', tone: 'pink' },
  office: { icon: 'desktop-outline', tone: 'success' },
  parking: { icon: 'car-outline', tone: 'info' },
  resources: { icon: 'business-outline', tone: 'accent' },
  room: { icon: 'people-outline', tone: 'accent' },
  serviceRequests: { icon: 'file-tray-outline', tone: 'accent' },
  services: { icon: 'cafe-outline', tone: 'peach' },
  zones: { icon: 'map-outline', tone: 'info' },
} as const satisfies Record<string, IconTileProps>;
