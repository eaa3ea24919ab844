export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun, such as "1 row" or "5,000 rows". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats in decimal units, as the storage settings of iOS and Android do. */
export function formatBytes(sizeBytes: number): string {
  const kilobytes = Math.round(sizeBytes / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Math.round(sizeBytes / 1e6);
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${Number((sizeBytes / 1e9).toFixed(1))} GB`;
}
