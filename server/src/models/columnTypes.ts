/** Written as a number; the driver reads it as a string. */
export type BigIntColumn = number | string;

/** Written as an ISO 8601 string; the driver reads it as a Date. */
export type TimestampColumn = string | Date;
