import {type Compilable, type CompiledQuery, type Expression, sql} from 'kysely';
import type {Database} from './connection.ts';

/** Returns an expression whose value `readValue` supplies at each execution. */
export type BindParameter<Input> = <Value>(readValue: (input: Input) => Value) => Expression<Value>;

class BoundParameter<Input> {
  readonly readValue: (input: Input) => unknown;

  constructor(readValue: (input: Input) => unknown) {
    this.readValue = readValue;
  }
}

/**
 * Returns a function that runs the query with the values of `input`. The SQL is compiled at the first call only:
 * for a query with many columns, building it costs more CPU than running it.
 */
export function createQueryTemplate<Input, Row>(
  buildQuery: (database: Database, bindParameter: BindParameter<Input>) => Compilable<Row>,
): (database: Database, input: Input) => Promise<Row[]> {
  let compiledQuery: CompiledQuery<Row> | undefined;
  return async (database, input) => {
    compiledQuery ??= buildQuery(database, (readValue) => sql`${new BoundParameter(readValue)}`).compile();
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof BoundParameter ? parameter.readValue(input) : parameter,
    );
    const {rows} = await database.executeQuery<Row>({...compiledQuery, parameters});
    return rows;
  };
}
