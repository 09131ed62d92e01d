/** Keeps unaccented lowercase letters and digits, so that "st etienne" matches "Saint-Étienne". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\bst\b(?=\W)/, 'saint')
    .replace(/[^a-z0-9]/g, '');
}

export function matchesSearch(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
