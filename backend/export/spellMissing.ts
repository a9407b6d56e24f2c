import type { PdfReport } from './drawReport';

/**
 * Writes each letter that the fonts lack as its code point, where PDFKit would draw an empty box.
 * Its source is sent to a thread, so it may use nothing from outside itself.
 */
export function spellMissing(
  report: PdfReport,
  fonts: readonly { hasGlyphForCodePoint(code: number): boolean }[],
): PdfReport {
  const NOTE = {
    en: 'A character that this font lacks is shown as its Unicode number, in square brackets.',
    de: 'Ein Zeichen, das dieser Schrift fehlt, steht als Unicode-Nummer in eckigen Klammern.',
  };
  const missing = new Set<string>();
  const spell = (text: string): string =>
    text.replace(/\P{ASCII}/gu, letter => {
      const code = letter.codePointAt(0) ?? 0;
      if (fonts.every(font => font.hasGlyphForCodePoint(code))) return letter;
      missing.add(letter);
      return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
    });

  const spelled = {
    ...report,
    title: spell(report.title),
    lines: report.lines.map(spell),
    tables: report.tables.map(table => ({
      ...table,
      heading: table.heading && spell(table.heading),
      rows: table.rows.map(cells => cells.map(spell)),
    })),
  };
  if (missing.size > 0) spelled.lines.push(NOTE[report.language]);
  return spelled;
}
