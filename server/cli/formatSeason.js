/** JSON with a record on each line, which suits both an editor and a diff. */
export function formatSeason(season) {
  const formatPart = part =>
    Array.isArray(part) && part.length > 0
      ? `[\n${part
          .map(record => `    ${JSON.stringify(record)}`)
          .join(',\n')}\n  ]`
      : JSON.stringify(part);
  return `{\n${Object.entries(season)
    .map(([name, part]) => `  "${name}": ${formatPart(part)}`)
    .join(',\n')}\n}\n`;
}
