import { decodeFromBase64, type PDFContext, type PDFRef, PDFString } from 'pdf-lib';

import { ASCENT, DESCENT, GLYPH_BOUNDS, UNITS_PER_EM } from './fontMetrics';
import { GLYPHLESS_FONT_BASE64 } from './glyphlessFont.generated';
import { registerTextStream } from './pdfFileWriter';
import { formatToUnicodeCmap } from './toUnicodeCmap';

const FONT_NAME = 'PageFerryGlyphless';
const SYMBOLIC_FLAG = 4;

/** CID 0 is .notdef. */
const SPACE_CID = 1;

/** A space is scaled with the word before it, and must not reach far into the next word. */
const SPACE_WIDTH_EM = 0.25;

/** A code point with any zero-width joiner after it: pdf.js drops a joiner that has its own CID. */
const CHARACTER = /.[\u200c\u200d]?/gsu;

/** Bytes that end or alter a literal string, and bytes that UTF-8 would expand. */
const ESCAPED_BYTE = /[()\\\r\x80-\xff]/g;

export interface GlyphlessFont {
  ref: PDFRef;
  /** `codes` is the content of a literal string. A character gets its CID on first use. */
  encodeText(text: string): { codes: string; widthEm: number };
  /** Adds the font's objects to the context. Call it after the last `encodeText`. */
  embedFont(): void;
}

function encodeCid(cid: number): string {
  return String.fromCharCode(cid >> 8, cid & 0xff).replace(
    ESCAPED_BYTE,
    (byte) => `\\${byte.charCodeAt(0).toString(8).padStart(3, '0')}`,
  );
}

export const SPACE_CODE = encodeCid(SPACE_CID);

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
    W: [SPACE_CID, [SPACE_WIDTH_EM * UNITS_PER_EM]],
    // 16-bit glyph indexes: 0 for .notdef, then 1 for every character.
    CIDToGIDMap: registerTextStream(context, '\x00\x00' + '\x00\x01'.repeat(characterCount)),
  });
  return context.register(cidFont);
}

/** One font for every script: viewers read the text from its ToUnicode map and draw nothing. */
export function createGlyphlessFont(context: PDFContext): GlyphlessFont {
  const ref = context.nextRef();
  const codesByCharacter = new Map([[' ', SPACE_CODE]]);

  function encodeCharacter(character: string): string {
    let code = codesByCharacter.get(character);
    if (code === undefined) {
      code = encodeCid(SPACE_CID + codesByCharacter.size);
      codesByCharacter.set(character, code);
    }
    return code;
  }

  return {
    ref,
    encodeText(text) {
      let codes = '';
      let widthEm = 0;
      for (const character of text.match(CHARACTER) ?? []) {
        codes += encodeCharacter(character);
        widthEm += character === ' ' ? SPACE_WIDTH_EM : 1;
      }
      return { codes, widthEm };
    },
    embedFont() {
      const characters = [...codesByCharacter.keys()];
      const font = context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: FONT_NAME,
        Encoding: 'Identity-H',
        DescendantFonts: [registerCidFont(context, characters.length)],
        ToUnicode: registerTextStream(context, formatToUnicodeCmap(SPACE_CID, characters)),
      });
      context.assign(ref, font);
    },
  };
}
