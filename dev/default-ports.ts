export const DEFAULT_PORTS = { api: 4000, app: 8081, mailbox: 1080, smtp: 1025 };
