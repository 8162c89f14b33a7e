/** Joins a trailing version number with a no-break space, so that it never wraps alone. */
export function formatScaleModel(model: string): string {
  return model.replace(/ (\d+)$/, '\u00A0$1');
}
