import { unparse } from "papaparse";
import {
  KILOGRAMS_PER,
  LITRES_PER,
  PRODUCTS,
  READINGS,
  READING_KEYS,
  isLiquid,
  readingUnit,
  toFahrenheit,
  type ReadingKey,
  type Units,
} from "@/engine";
import { RECORD_KINDS, type RecordKind, type RecordOfKind } from "../kinds";
import { localTime } from "../localTime";
import type { User } from "../tiers";
import { CSV_ROWS, type CsvRow, type Shelf } from "./csvRows";
import { pagesOf, type ExportSource } from "./source";

/** Without it, Excel reads UTF-8 as its own code page. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's own pattern misses a formula that runs over several lines. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

const MEASURES = {
  us: { liquid: "gal", solid: "lb" },
  metric: { liquid: "L", solid: "kg" },
} as const;

type Cell = string | number | null | undefined;
type Column = [heading: string, cell: (row: CsvRow, poolName: string | undefined) => Cell];

/** A converted number, without the digits that converting makes up. */
const converted = (value: number | null | undefined, convert: (value: number) => number) =>
  value == null ? null : Number(convert(value).toPrecision(6));

function readingColumn(reading: ReadingKey, units: Units): Column {
  const { name, abbreviation } = READINGS[reading];
  const unit = readingUnit(reading, units);
  const inFahrenheit = reading === "tempC" && units === "us";
  return [
    [name, abbreviation, unit && `(${unit})`].filter(Boolean).join(" "),
    ({ readings }) => (inFahrenheit ? converted(readings?.tempC, toFahrenheit) : readings?.[reading]),
  ];
}

const detailsInWords = (details: CsvRow["details"] = {}) =>
  Object.entries(details)
    .filter(([, value]) => value != null && value !== false)
    .map(([name, value]) => (value === true ? name : `${name}: ${value}`))
    .join("; ");

function columnsFor({ units, timeZone }: User): Column[] {
  const { liquid, solid } = MEASURES[units];
  const fromLitres = (litres: number) => litres / LITRES_PER[liquid];
  const fromKilograms = (kilograms: number) => kilograms / KILOGRAMS_PER[solid];
  const amountIf = (wantsLiquid: boolean, { product, amount }: CsvRow) =>
    amount != null && product && isLiquid(product) === wantsLiquid ? amount : null;
  return [
    ["Record", ({ record }) => record],
    ["Pool", (_, poolName) => poolName],
    [`Time (${timeZone})`, ({ at }) => at && localTime(new Date(at), timeZone)],
    ...READING_KEYS.map((reading) => readingColumn(reading, units)),
    ["Product", ({ product }) => product && PRODUCTS[product]?.name],
    ["Strength (%)", ({ strengthPct }) => strengthPct],
    [`Liquid added (${liquid})`, (row) => converted(amountIf(true, row), fromLitres)],
    [`Solid added (${solid})`, (row) => converted(amountIf(false, row), fromKilograms)],
    ["Water replaced (%)", ({ drainShare }) => converted(drainShare, (share) => share * 100)],
    [`Volume (${liquid})`, ({ volumeL }) => converted(volumeL, fromLitres)],
    ["Text", ({ text }) => text],
    ["Details", ({ details }) => detailsInWords(details)],
  ];
}

const lines = (rows: Cell[][]) => `${unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** One table with a row for each record. */
export async function* csvChunks(source: ExportSource): AsyncGenerator<string> {
  const columns = columnsFor(source.user);
  // Parents come before their children, so these fill in time. A plan's id also leads to its pool's name.
  const poolNames = new Map<string, string | undefined>();
  const shelf: Shelf = new Map();

  function poolNameOf(record: RecordOfKind[RecordKind], kind: RecordKind) {
    const name = "name" in record ? record.name : poolNames.get("poolId" in record ? record.poolId : record.planId);
    if (kind === "pools" || kind === "plans") poolNames.set(record.id, name);
    return name;
  }

  function cellsOf<Kind extends RecordKind>(kind: Kind, record: RecordOfKind[Kind]): Cell[] {
    if ("containerSize" in record) shelf.set(record.id, record);
    const row = CSV_ROWS[kind](record, shelf);
    const poolName = poolNameOf(record, kind);
    return columns.map(([, cell]) => cell(row, poolName));
  }

  yield BYTE_ORDER_MARK + lines([columns.map(([heading]) => heading)]);
  for (const kind of RECORD_KINDS) {
    for await (const page of pagesOf(source, kind)) yield lines(page.map((record) => cellsOf(kind, record)));
  }
}
