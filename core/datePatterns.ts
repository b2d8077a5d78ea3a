// moment patterns that the screens and the PDF share.
export const DATE_PATTERN = 'D MMM YYYY';
export const WEEKDAY_DATE_PATTERN = `ddd ${DATE_PATTERN}`;
export const DATE_TIME_PATTERN = `${DATE_PATTERN}, HH:mm`;
export const TIME_WITH_SECONDS_PATTERN = 'HH:mm:ss';
