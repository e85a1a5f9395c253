const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '')}\n[truncated]`;
}
