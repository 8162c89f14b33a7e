// Also matches guarded text, which then gets a second apostrophe, so removing one is lossless.
const FORMULA_START = /^'*\s*[=+\-@]/;

/** Prefixes an apostrophe to `text` if a spreadsheet would evaluate it as a formula. */
export function addFormulaGuard(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
