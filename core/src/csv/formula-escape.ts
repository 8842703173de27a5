// A spreadsheet evaluates a cell that starts with =, +, - or @, unless an apostrophe precedes it.
// One that expects another delimiter also starts a cell after a semicolon, tab or line break.
// Existing apostrophes get one more, so that the escape can be reversed exactly.
const FORMULA_START = /(^|[;\t\r\n])(?=['" ]*[=+\-@])/g;
const ESCAPED_FORMULA_START = /(^|[;\t\r\n])'(?=['" ]*[=+\-@])/g;

const NEGATIVE_INTEGER = /^-\d+$/;

export function escapeFormulas(text: string): string {
  return NEGATIVE_INTEGER.test(text) ? text : text.replace(FORMULA_START, "$1'");
}

export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPED_FORMULA_START, '$1');
}
