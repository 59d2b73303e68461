/** Returns the only row of a statement that always returns one, such as `INSERT … RETURNING`. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('Expected the statement to return 1 row, but it returned 0');
  }
  return row;
}
