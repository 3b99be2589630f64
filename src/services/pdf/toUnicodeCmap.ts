const MAX_ENTRIES_PER_SECTION = 100;

function formatHex16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

function formatUtf16(character: string): string {
  return character
    .split('')
    .map((codeUnit) => formatHex16(codeUnit.charCodeAt(0)))
    .join('');
}

/** Maps consecutive CIDs, starting at `firstCid`, to `characters`. */
export function formatToUnicodeCmap(firstCid: number, characters: string[]): string {
  const entries = characters.map(
    (character, index) => `<${formatHex16(firstCid + index)}><${formatUtf16(character)}>`,
  );
  const sections: string[] = [];
  while (entries.length > 0) {
    const section = entries.splice(0, MAX_ENTRIES_PER_SECTION);
    sections.push(`${section.length} beginbfchar\n${section.join('\n')}\nendbfchar`);
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}
