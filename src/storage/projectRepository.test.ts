import { SCHEMA_VERSION } from '@/domain/project';

import { migrateRecord, MIGRATIONS } from './migrations';
import { loadProjects, writeProject } from './projectRepository';
import { createMemoryRecordStore } from '../../dev/memoryRecordStore';
import version1Project from '../../test/fixtures/project-v1.json';

function createRecordsWithFixture() {
    const records = createMemoryRecordStore();
    records.setRecord(`project/${version1Project.id}`, JSON.stringify(version1Project));
    return records;
}

it('opens a version 1 record with every field', () => {
    const { projectsById } = loadProjects(createRecordsWithFixture());

    expect(projectsById[version1Project.id]).toMatchObject({
        ...version1Project,
        schemaVersion: SCHEMA_VERSION,
    });
});

it('has a migration from every earlier schemaVersion', () => {
    expect(MIGRATIONS).toHaveLength(SCHEMA_VERSION - 1);
});

it('runs only the migrations after the version of the record, in order', () => {
    const migrations = ['a', 'b', 'c'].map((suffix) => (record) => ({
        ...record,
        name: record.name + suffix,
    }));

    expect(migrateRecord({ schemaVersion: 2, name: '' }, migrations)).toEqual({
        schemaVersion: 4,
        name: 'bc',
    });
});

it.each([
    ['truncated JSON', '{"schemaVersion":1,"na', 'corrupt'],
    ['an invalid field', JSON.stringify({ ...version1Project, clips: 7 }), 'corrupt'],
    ['a newer version', JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 }), 'newerVersion'],
])('lists a record with %s as unreadable, and opens the others', (_, text, reason) => {
    const records = createRecordsWithFixture();
    records.setRecord('project/other', text);

    const { projectsById, unreadableProjects } = loadProjects(records);

    expect(unreadableProjects).toEqual([{ id: 'other', reason }]);
    expect(Object.keys(projectsById)).toEqual([version1Project.id]);
});

it('keeps the stored record if the new one is invalid', () => {
    const records = createRecordsWithFixture();

    expect(() => writeProject(records, { ...version1Project, name: '' })).toThrow();
    expect(loadProjects(records).projectsById[version1Project.id].name).toBe(version1Project.name);
});
