import pg from 'pg';

const MAX_STATEMENT_COUNT = 300;
const MAX_PARAMETER_COUNT = 64;

/**
 * Names each parameterized statement, which Kysely cannot do, so that PostgreSQL parses and plans it once per
 * connection. The two limits keep generated bulk statements from filling the server's memory.
 */
export class PreparingClient extends pg.Client {
  readonly #statementNames = new Map<string, string>();

  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- One signature has to satisfy all of pg's overloads.
  override query(statement: any, values?: any, callback?: any): any {
    const isPreparable =
      typeof statement === 'string' &&
      Array.isArray(values) &&
      values.length > 0 &&
      values.length <= MAX_PARAMETER_COUNT;
    return super.query(
      isPreparable ? {name: this.#getStatementName(statement), text: statement} : statement,
      values,
      callback,
    );
  }

  #getStatementName(text: string): string | undefined {
    if (!this.#statementNames.has(text) && this.#statementNames.size < MAX_STATEMENT_COUNT) {
      this.#statementNames.set(text, `statement_${this.#statementNames.size}`);
    }
    return this.#statementNames.get(text);
  }
}
