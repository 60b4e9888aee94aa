export const MAX_AMOUNT_CENTS = 99_999_999;
export const MAX_DISTANCE = 5_000;
export const MAX_DAYS = 366;
export const MAX_NOTE_CHARACTERS = 500;
export const MAX_DESCRIPTION_CHARACTERS = 200;
export const MAX_EXPENSES = 1_000;
export const MAX_LIST_VALUES = 100_000;

export const MAX_RECEIPTS = 10;
export const MAX_RECEIPT_BYTES = 2_000_000;
export const RECEIPT_LONG_SIDE = 1_600;
export const RECEIPT_QUALITY = 0.7;

export const RECEIPTS_AT_ONCE = 4;
