import { mapEntities } from '../../src/domain/entities.js';

/** One owner's records in the API's format, each with the change number that a pull orders by. */
export function createOwnerDatabase() {
  let tables = mapEntities(() => new Map());
  let lastChangeNumber = 0;

  function copyTables(sourceTables) {
    return mapEntities((entity) => new Map(sourceTables[entity]));
  }

  return {
    getCursor: () => String(lastChangeNumber),
    getRecord: (entity, id) => tables[entity].get(id)?.record,
    listRecords: (entity) => [...tables[entity].values()].map(({ record }) => record),
    writeRecord(entity, record) {
      lastChangeNumber += 1;
      tables[entity].set(record.id, { entity, record, changeNumber: lastChangeNumber });
      return record;
    },
    listChangesSince: (changeNumber) =>
      Object.values(tables)
        .flatMap((table) => [...table.values()])
        .filter((change) => change.changeNumber > changeNumber)
        .sort((first, second) => first.changeNumber - second.changeNumber),
    /** Returns the function that restores the current state. */
    createBackup() {
      const backup = { tables: copyTables(tables), lastChangeNumber };
      return function restoreBackup() {
        tables = copyTables(backup.tables);
        lastChangeNumber = backup.lastChangeNumber;
      };
    },
  };
}
