import { getExportFileName, getUniqueName, getUntitledName } from './projectName';

it('uses the lowest unused number for an untitled project', () => {
    expect(getUntitledName(['Untitled 1', 'Untitled 3'])).toBe('Untitled 2');
});

it('numbers a copy whose name is in use', () => {
    expect(getUniqueName('Tide', ' copy', ['Tide', 'Tide copy'])).toBe('Tide copy 2');
});

it('shortens a copy to 60 characters without splitting an emoji', () => {
    expect(getUniqueName('🌊'.repeat(30), ' copy', [])).toBe(`${'🌊'.repeat(27)} copy`);
});

it.each([
    ['Sunset bloom', 'Sunset bloom.mp4'],
    ['../../a/b\\c', 'a b c.mp4'],
    ['100% #1: "wet"?', '100 1 wet.mp4'],
    ['夜の電車 été', '夜の電車 été.mp4'],
    ['❤️🌊', 'Meltframe.mp4'],
    ['...', 'Meltframe.mp4'],
])('names the export of %j %j', (projectName, expected) => {
    expect(getExportFileName(projectName)).toBe(expected);
});
