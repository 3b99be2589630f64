import { decodeFromBase64, type PDFContext, type PDFRef, PDFString } from 'pdf-lib';

import { ASCENT, DESCENT, GLYPH_BOUNDS, UNITS_PER_EM } from './fontMetrics';
import { GLYPHLESS_FONT_BASE64 } from './glyphlessFont.generated';
import { registerTextStream } from './pdfFileWriter';

const FONT_NAME = 'PageFerryGlyphless';
const SYMBOLIC_FLAG = 4;
const MAX_ENTRIES_PER_CMAP_SECTION = 100;

/** CID 0 is .notdef. */
const SPACE_CID = 1;

/** A space is scaled with the word before it, and must not reach far into the next word. */
const SPACE_WIDTH = UNITS_PER_EM / 4;

export interface GlyphlessFont {
  ref: PDFRef;
  /** Returns the hexadecimal CIDs of `text`. A code point gets its CID on first use. */
  encodeText(text: string): string;
  /** Adds the font's objects to the context. Call it after the last `encodeText`. */
  embedFont(): void;
}

function formatHex16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

function formatUtf16(character: string): string {
  return character
    .split('')
    .map((codeUnit) => formatHex16(codeUnit.charCodeAt(0)))
    .join('');
}

function formatToUnicodeCmap(cidsByCharacter: Map<string, string>): string {
  const entries = [...cidsByCharacter].map(
    ([character, cid]) => `<${cid}><${formatUtf16(character)}>`,
  );
  const sections: string[] = [];
  while (entries.length > 0) {
    const section = entries.splice(0, MAX_ENTRIES_PER_CMAP_SECTION);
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

function registerCidFont(context: PDFContext, characterCount: number): PDFRef {
  const fontFile = decodeFromBase64(GLYPHLESS_FONT_BASE64);
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: FONT_NAME,
    Flags: SYMBOLIC_FLAG,
    FontBBox: GLYPH_BOUNDS,
    Ascent: ASCENT,
    Descent: DESCENT,
    CapHeight: ASCENT,
    ItalicAngle: 0,
    StemV: 0,
    FontFile2: context.register(context.stream(fontFile, { Length1: fontFile.length })),
  });
  const cidFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: FONT_NAME,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: context.register(descriptor),
    DW: UNITS_PER_EM,
    W: [SPACE_CID, [SPACE_WIDTH]],
    // 16-bit glyph indexes: 0 for .notdef, then 1 for every character.
    CIDToGIDMap: registerTextStream(context, '\x00\x00' + '\x00\x01'.repeat(characterCount)),
  });
  return context.register(cidFont);
}

/** One font for every script: viewers read the text from its ToUnicode map and draw nothing. */
export function createGlyphlessFont(context: PDFContext): GlyphlessFont {
  const ref = context.nextRef();
  const cidsByCharacter = new Map([[' ', formatHex16(SPACE_CID)]]);

  function assignCid(character: string): string {
    const cid = formatHex16(SPACE_CID + cidsByCharacter.size);
    cidsByCharacter.set(character, cid);
    return cid;
  }

  return {
    ref,
    encodeText(text) {
      let cids = '';
      for (const character of text) cids += cidsByCharacter.get(character) ?? assignCid(character);
      return cids;
    },
    embedFont() {
      const font = context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: FONT_NAME,
        Encoding: 'Identity-H',
        DescendantFonts: [registerCidFont(context, cidsByCharacter.size)],
        ToUnicode: registerTextStream(context, formatToUnicodeCmap(cidsByCharacter)),
      });
      context.assign(ref, font);
    },
  };
}
