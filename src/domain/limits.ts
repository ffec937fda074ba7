export const MAX_STOP_COUNT = 100;
export const MAX_ITEM_COUNT = 500;

/** Applies to plan names, vehicle labels, stop names, cargo labels and tags. */
export const MAX_NAME_LENGTH = 80;
/** Applies to notes and addresses. */
export const MAX_TEXT_LENGTH = 1_000;
export const MAX_TAG_COUNT = 20;

export const MAX_QUANTITY = 9_999;
export const MAX_UNIT_WEIGHT_KG = 50_000;
export const MAX_DIMENSION_CM = 10_000;
