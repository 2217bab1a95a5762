export { buildErrorResponse } from './api-error';
export { TEST_ACCOUNT_EMAIL } from './auth';
export * from './fake-google';
