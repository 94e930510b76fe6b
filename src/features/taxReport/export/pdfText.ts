import type { PDFFont } from 'pdf-lib';
import { sumBy } from '../../../domain/collections';

const EMOJI = /[\u{1f000}-\u{1faff}\u2600-\u27bf]|\ufe0f|\u200d/gu;

export interface TextStyle {
  font: PDFFont;
  size: number;
}

/** Returns `text` in the characters that `font` has, since pdf-lib throws on any other. */
export function toPrintableText(text: string, font: PDFFont): string {
  const isPrintable = (character: string) =>
    font.getCharacterSet().includes(character.charCodeAt(0));
  const cleaned = text
    .normalize('NFC')
    .replace(EMOJI, '')
    .replace(/\s+/g, ' ')
    .replace(/\u2212/g, '-');
  return [...cleaned.trim()]
    .map(character => [character, character.normalize('NFD')[0]].find(isPrintable) ?? '?')
    .join('');
}

/** Measures one character at a time, because pdf-lib kerns when measuring but not when drawing. */
export function measureText(text: string, { font, size }: TextStyle): number {
  return sumBy([...text], character => font.widthOfTextAtSize(character, size));
}

/** Breaks printable `text` into lines of at most `maxWidth`, inside a word only where it must. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const character of text) {
    line += character;
    lineWidth += measureText(character, style);
    if (lineWidth > maxWidth) {
      const spaceIndex = line.lastIndexOf(' ');
      const breakIndex = spaceIndex > 0 ? spaceIndex : line.length - 1;
      lines.push(line.slice(0, breakIndex));
      line = line.slice(breakIndex).trimStart();
      lineWidth = measureText(line, style);
    }
  }
  return [...lines, line];
}
