/** A4, in points. */
export const PAGE_LAYOUT = { width: 595, height: 842, margin: 36 } as const;
