// Conditions that several migrations share. They are part of those migrations: add, never edit.

export const isMonth = (column: string): string => `${column} || '-01' IS date(${column} || '-01')`;

/** Digits, with at most one point among them. */
export const isDecimal = (column: string): string =>
  `${column} GLOB '[0-9]*' AND ${column} NOT GLOB '*[^0-9.]*' AND ${column} NOT GLOB '*.*.*'`;

export const isDollars = (column: string): string =>
  `${isDecimal(column)} AND ${column} NOT GLOB '*.???*'`;
