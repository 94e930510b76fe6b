/** The stand-ins' `localStorage` keys. End-to-end tests read and write them too. */
export const TOKEN_KEY = 'preview.token';
export const NOTIFICATIONS_KEY = 'preview.notifications';
