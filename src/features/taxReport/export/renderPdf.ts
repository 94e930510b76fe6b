import { type Color, PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { sumBy } from '../../../domain/collections';
import type { Language } from '../../../domain/language';
import { formatAmount } from '../../../domain/money';
import { i18n } from '../../../i18n';
import { lightColors, lightTints } from '../../../theme/colors';
import {
  CONTENT_WIDTH,
  drawFooter,
  type MeasuredRow,
  measureRow,
  PdfWriter,
  type RowStyle,
} from './PdfWriter';
import type { Cell, ReportDocument, Table, TableRow } from './types';

const TABLE_GAP = 14;
const PAGE_NUMBER_WIDTH = 100;

type Styles = Record<
  TableRow['kind'] | 'title' | 'details' | 'tableTitle' | 'note' | 'header',
  RowStyle
>;

function toPdfColor(hexColor: string): Color {
  const [red, green, blue] = [1, 3, 5].map(
    index => parseInt(hexColor.slice(index, index + 2), 16) / 255,
  );
  return rgb(red, green, blue);
}

function createStyles(pdf: PDFDocument): Styles {
  const regular = {
    font: pdf.embedStandardFont(StandardFonts.Helvetica),
    size: 8.5,
    color: toPdfColor(lightColors.text),
  };
  const bold = { ...regular, font: pdf.embedStandardFont(StandardFonts.HelveticaBold) };
  const primary = toPdfColor(lightColors.primary);
  const borderColor = toPdfColor(lightColors.track);
  return {
    title: { ...bold, size: 18, color: primary },
    details: { ...regular, size: 10, borderColor },
    tableTitle: { ...bold, size: 12 },
    note: { ...regular, color: toPdfColor(lightColors.textSecondary) },
    header: { ...bold, color: toPdfColor(lightColors.onPrimary), backgroundColor: primary },
    heading: { ...bold, color: primary, borderColor },
    data: { ...regular, borderColor },
    total: { ...bold, backgroundColor: toPdfColor(lightTints.primary), borderColor },
  };
}

function measureParagraph(text: string, style: RowStyle): MeasuredRow {
  return measureRow([{ text, width: CONTENT_WIDTH }], style);
}

function addTable(writer: PdfWriter, table: Table, styles: Styles, language: Language): void {
  const { columns } = table;
  const totalWeight = sumBy(columns, column => column.weight);

  function measureCells(cells: Cell[], style: RowStyle): MeasuredRow {
    const pdfCells = cells.map((cell, index) => ({
      text: typeof cell === 'number' ? formatAmount(cell, language) : cell,
      width: (CONTENT_WIDTH * columns[index].weight) / totalWeight,
      align: columns[index].isAmount ? ('right' as const) : ('left' as const),
      shouldFit: typeof cell === 'number',
    }));
    return measureRow(pdfCells, style);
  }

  const title = measureParagraph(table.title, styles.tableTitle);
  const header = measureCells(
    columns.map(column => column.heading),
    styles.header,
  );
  writer.addSpace(TABLE_GAP);
  if (table.rows.length === 0) {
    writer.addRows([title, measureParagraph(i18n.t('taxReport:noRows'), styles.note)]);
    return;
  }

  // A page neither ends with a title or heading nor starts with a total.
  let pendingRows = [title, measureParagraph(table.note, styles.note), header];
  let headingRows: MeasuredRow[] = [];
  for (const [index, { kind, cells }] of table.rows.entries()) {
    const row = measureCells(cells, styles[kind]);
    pendingRows.push(row);
    if (kind === 'heading') {
      headingRows = [row];
    } else if (table.rows[index + 1]?.kind !== 'total') {
      const repeatedRows = [title, header, ...headingRows].filter(
        other => !pendingRows.includes(other),
      );
      writer.addRows(pendingRows, repeatedRows);
      pendingRows = [];
    }
  }
}

/** Resolves to the file in base64. */
export async function renderPdf({
  language,
  title,
  details,
  tables,
}: ReportDocument): Promise<string> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setLanguage(language);
  pdf.setCreator(i18n.t('appName'));
  const styles = createStyles(pdf);
  const writer = new PdfWriter(pdf);
  const detailTexts = details.map(([label, value]) => `${label}: ${value}`);

  writer.addRows([
    measureParagraph(title, styles.title),
    measureParagraph(detailTexts.join(' · '), styles.details),
  ]);
  tables.forEach(table => addTable(writer, table, styles, language));

  pdf.getPages().forEach((page, index, pages) => {
    const pageNumber = i18n.t('taxReport:page', { number: index + 1, total: pages.length });
    const footer = measureRow(
      [
        {
          text: [i18n.t('appName'), title, detailTexts[0]].join(' · '),
          width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
        },
        { text: pageNumber, width: PAGE_NUMBER_WIDTH, align: 'right' },
      ],
      styles.note,
    );
    drawFooter(page, footer);
  });
  return pdf.saveAsBase64();
}
