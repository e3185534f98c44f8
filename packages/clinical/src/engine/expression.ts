/**
 * Formulas are declared as the text that the clinician reads, and that text is what gets evaluated.
 * Grammar: numbers, symbols, + − × / and brackets, and the functions below.
 */
const FUNCTIONS: Record<string, (value: number) => number> = {
  ln: Math.log,
  log10: Math.log10,
  exp: Math.exp,
  '√': Math.sqrt,
};

const NAME = /[A-Za-z][A-Za-z0-9₀-₉]*/g;
const TOKEN = new RegExp(`\\d+(?:\\.\\d+)?|${NAME.source}|\\S`, 'g');

export function evaluateExpression(expression: string, valueOf: (symbol: string) => number): number {
  const tokens: string[] = expression.match(TOKEN) ?? [];
  const take = (token: string) => tokens[0] === token && tokens.shift() !== undefined;
  const malformed = () => new Error(`Malformed formula: ${expression}`);

  function bracketed(): number {
    if (!take('(')) throw malformed();
    const value = sum();
    if (!take(')')) throw malformed();
    return value;
  }

  function factor(): number {
    if (take('−')) return -factor();
    if (tokens[0] === '(') return bracketed();
    const token = tokens.shift();
    if (token === undefined) throw malformed();
    const apply = FUNCTIONS[token];
    if (apply) return apply(bracketed());
    return /^\d/.test(token) ? Number(token) : valueOf(token);
  }

  function product(): number {
    let value = factor();
    for (;;) {
      if (take('×')) value *= factor();
      else if (take('/')) value /= factor();
      else return value;
    }
  }

  function sum(): number {
    let value = product();
    for (;;) {
      if (take('+')) value += product();
      else if (take('−')) value -= product();
      else return value;
    }
  }

  const value = sum();
  if (tokens.length > 0) throw malformed();
  return value;
}

export function replaceSymbols(expression: string, textOf: (symbol: string) => string): string {
  return expression.replace(NAME, (name) => (name in FUNCTIONS ? name : textOf(name)));
}
