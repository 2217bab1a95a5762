export { createGoogleCalendarClient } from './client';
