const LONGEST_QUOTE = 200;
// A server may cut a secret short, so any piece of this length is hidden.
const SHORTEST_PIECE = 8;

/** One line, without the characters that steer a terminal or reorder its text. */
const printable = (text: string): string => text.replace(/[\p{C}\s]+/gu, ' ').trim();

const spellingsOf = (secret: string): string[] =>
  [
    secret,
    JSON.stringify(secret).slice(1, -1),
    encodeURIComponent(secret),
    new URLSearchParams({ secret }).toString().replace('secret=', ''),
    Buffer.from(secret).toString('base64'),
  ].map(printable);

function piecesOf(spelling: string): string[] {
  const length = Math.min(SHORTEST_PIECE, spelling.length);
  return Array.from({ length: spelling.length - length + 1 }, (_, start) =>
    spelling.slice(start, start + length),
  );
}

/** Makes a server's text fit to print. Whatever came from the server goes through this. */
export function quoteWithout(secrets: string[], text: string): string {
  const line = printable(text);
  // The app ends long words with an ellipsis, which can leave a piece too short to know.
  const whole = line.endsWith('…') ? `${line.slice(0, -SHORTEST_PIECE)}…` : line;
  const pieces = secrets.flatMap(spellingsOf).filter(Boolean).flatMap(piecesOf);

  const shown = whole.slice(0, LONGEST_QUOTE).split('');
  for (const at of shown.keys()) {
    for (const piece of pieces)
      if (whole.startsWith(piece, at)) shown.fill('\0', at, at + piece.length);
  }
  return shown.join('').replace(/\0+/g, '[hidden]') + (whole.length > LONGEST_QUOTE ? '…' : '');
}
