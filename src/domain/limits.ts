export const MAX_PERSON_NAME_LENGTH = 40;
export const MAX_VIEW_NAME_LENGTH = 30;
export const MAX_TEXT_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

/** Money, units and prices are each below 10^13. */
export const MAX_INTEGER_DIGITS = 13;
export const MAX_DECIMAL_PLACES = { money: 2, units: 6, price: 8 } as const;

export type NumberKind = keyof typeof MAX_DECIMAL_PLACES;

export const MIN_DATE = '1950-01-01';
