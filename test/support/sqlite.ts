import initSqlJs from 'sql.js';

const sqlJs = initSqlJs();

/** Real SQLite, compiled to WebAssembly, behind the methods of expo-sqlite that the app uses. Closing keeps the data. */
export async function openMemoryDatabase() {
  const database = new (await sqlJs).Database();

  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => void database.run(source, parameters),
    closeAsync: async () => {},

    async getAllAsync(source, parameters) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(source, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },

    async withTransactionAsync(task) {
      database.exec('begin');
      try {
        await task();
        database.exec('commit');
      } catch (error) {
        database.exec('rollback');
        throw error;
      }
    },
  };
}
