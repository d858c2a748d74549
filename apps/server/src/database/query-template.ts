import {type Compilable, type Expression, sql} from 'kysely';
import type {Database} from './connection.ts';

/** Returns an expression whose value `readValue` supplies at each execution. */
export type BindParameter<Input> = <Value>(readValue: (input: Input) => Value) => Expression<Value>;

export type QueryTemplate<Input, Row> = (input: Input) => Promise<Row[]>;

class BoundParameter<Input> {
  readonly readValue: (input: Input) => unknown;

  constructor(readValue: (input: Input) => unknown) {
    this.readValue = readValue;
  }
}

/** Compiles a query once. For a wide query, building and compiling it costs about as much CPU as running it. */
export function compileQueryTemplate<Input, Row>(
  database: Database,
  buildQuery: (bindParameter: BindParameter<Input>) => Compilable<Row>,
): QueryTemplate<Input, Row> {
  const compiledQuery = buildQuery((readValue) => sql`${new BoundParameter(readValue)}`).compile();
  return async (input) => {
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof BoundParameter ? parameter.readValue(input) : parameter,
    );
    const {rows} = await database.executeQuery<Row>({...compiledQuery, parameters});
    return rows;
  };
}
