import { MOSH_ERROR_CODES } from '@mosh-engine';

import {
    getKotlinDirectory,
    listMatches,
    MODULE_DIRECTORY,
    readText,
    SWIFT_DIRECTORY,
} from './project';

const LANGUAGES = [
    { extension: 'swift', directory: SWIFT_DIRECTORY, errorCodePattern: /case \w+ = "(\w+)"/g },
    {
        extension: 'kt',
        directory: getKotlinDirectory('main'),
        errorCodePattern: /^ {4}([A-Z_]+),?$/gm,
    },
];

const binding = readText(MODULE_DIRECTORY, 'native.ts');
const contract = readText(MODULE_DIRECTORY, 'src/transcoder.ts');

/** Returns the members of the top-level type `typeName`, as text. */
function findTypeBody(source, typeName) {
    return source.match(`(?:interface|struct|class) ${typeName}\\b([^]*?)\\n[})]`)[1];
}

describe.each(LANGUAGES)('the .$extension module', ({ extension, directory, errorCodePattern }) => {
    const readSource = (name) => readText(directory, `${name}.${extension}`);
    const definition = readSource('MoshEngineModule');

    it('has the error codes of TypeScript', () => {
        expect(listMatches(readSource('MoshException'), errorCodePattern)).toEqual(
            MOSH_ERROR_CODES,
        );
    });

    it.each(['VideoInfo', 'FrameRequest', 'SegmentRequest'])('has the fields of %s', (typeName) => {
        const record = findTypeBody(readSource('Records'), typeName);
        const expectedFields = listMatches(findTypeBody(contract, typeName), /^ {4}(\w+)\??:/gm);

        expect(listMatches(record, /@Field va[lr] (\w+)/g)).toEqual(expectedFields);
    });

    it('has the functions that native.ts declares', () => {
        const names = listMatches(findTypeBody(binding, 'MoshEngineModule'), /^ {4}(\w+)\(/gm);

        expect(listMatches(definition, /AsyncFunction\("(\w+)"\)/g)).toEqual(names);
    });

    it('has the name that native.ts requires', () => {
        const [moduleName] = listMatches(binding, /requireNativeModule<\w+>\('(\w+)'/g);

        expect(definition).toContain(`Name("${moduleName}")`);
    });

    it('has the event that native.ts listens to', () => {
        const [eventName] = listMatches(binding, /addListener\('(\w+)'/g);

        expect(definition).toContain(`= "${eventName}"`);
    });
});
