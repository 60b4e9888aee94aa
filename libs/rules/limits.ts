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

export const MAX_FILE_BYTES = 25_000_000;
/** Room for 64 MP cameras. A phone decodes an image whole, at four bytes a pixel. */
export const MAX_IMAGE_PIXELS = 65_000_000;
/** A chosen image or page is shrunk to this. iOS has no canvas above 4,096 × 4,096. */
export const PICTURE_PIXELS = 16_000_000;
/** What an expense's receipts can hold, laid end to end. */
export const PICTURE_LONG_SIDE = MAX_RECEIPTS * RECEIPT_LONG_SIDE;

export const RECEIPTS_AT_ONCE = 4;
