/** The preview forwards this prefix to the server, which sends no CORS headers. */
export const API_PATH_PREFIX = '/api';
export const PDF_PATH = '/dev/pdf';
/** While its value is `true`, the preview drops the connection of every request to the server. */
export const OFFLINE_COOKIE_NAME = 'preview_offline';
