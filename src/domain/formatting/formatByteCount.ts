/** `412 KB` or `2.1 MB`. */
export function formatByteCount(
  byteCount: number,
  decimalSeparator: string,
): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / 1024).toFixed(1).replace('.', decimalSeparator)} MB`;
}
