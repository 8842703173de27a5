import { DatabaseError } from 'pg';

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof DatabaseError &&
    error.cause.constraint === constraintName
  );
}

/** For statements that always return a row, such as an unconditional INSERT … RETURNING. */
export function requireFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected the statement to return at least one row');
  return row;
}
