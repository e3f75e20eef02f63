interface VersionedRecord {
    schemaVersion: number;
    [field: string]: unknown;
}

type Migration = (record: VersionedRecord) => VersionedRecord;

/** MIGRATIONS[i] converts a project record from schemaVersion i + 1 to i + 2. */
export const MIGRATIONS: Migration[] = [];

export function migrateRecord(record: VersionedRecord, migrations: Migration[]): VersionedRecord {
    let migratedRecord = record;
    for (const migrate of migrations.slice(record.schemaVersion - 1)) {
        const schemaVersion = migratedRecord.schemaVersion + 1;
        migratedRecord = { ...migrate(migratedRecord), schemaVersion };
    }
    return migratedRecord;
}
