import type { ColorName } from '@/constants/theme';

export interface TableColumn {
  title: string;
  /** Shown under the title, where a column is too narrow for both on one line. */
  unit?: string;
  /** The column's share of the row, relative to the table's labelWeight. */
  weight: number;
  /** Secondary columns are set in regular type. */
  isSecondary?: boolean;
}

export interface TableRow {
  label: string;
  detail?: { text: string; color: ColorName };
  /** One per column. */
  cells: readonly string[];
  /** Highlights the row and names the reason. */
  highlight?: string;
}

export interface DailyTable {
  labelTitle: string;
  labelWeight: number;
  columns: readonly TableColumn[];
  rowCount: number;
  /** Called only for the rows on screen, so a long table formats no more than a short one. */
  getRow: (rowIndex: number) => TableRow;
  summaryRow: TableRow;
}
