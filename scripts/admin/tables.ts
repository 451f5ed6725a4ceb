// Shows tables in the terminal, or saves them as one CSV file.
import { writeFile } from 'node:fs/promises';
import TerminalTable from 'cli-table3';
import { Option } from 'commander';
import { toCsv, type CsvCell } from '@domain/csv';
import { tidyLine } from '@domain/text';
import { baghdadDateAndTime } from '@domain/time';

export interface Table {
  title: string;
  head: string[];
  rows: CsvCell[][];
}

export const CSV_OPTION = new Option('--csv <file>', 'save it for a spreadsheet instead');

function inTerminal(cell: CsvCell): TerminalTable.Cell {
  if (typeof cell === 'number') return { content: cell.toLocaleString('en'), hAlign: 'right' };
  // A control character in someone's text could rewrite the screen.
  return cell instanceof Date ? baghdadDateAndTime(cell.getTime()) : tidyLine(cell ?? '');
}

export async function showTables(tables: Table[], csvFile: string | undefined): Promise<void> {
  if (csvFile) {
    const lines = tables.flatMap(({ title, head, rows }) => [[], [title], head, ...rows]);
    await writeFile(csvFile, toCsv(lines.slice(1)), { mode: 0o600 });
    console.log(`Saved ${csvFile}.`);
    return;
  }
  for (const { title, head, rows } of tables) {
    const table = new TerminalTable({ head, style: { head: [], border: [], compact: true } });
    for (const row of rows) table.push(row.map(inTerminal));
    console.log(`${title}\n${rows.length > 0 ? table.toString() : 'None.'}\n`);
  }
}
