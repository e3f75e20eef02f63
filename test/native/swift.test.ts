import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { listFileNames, readText, SWIFT_DIRECTORY } from './project';

registerDynamicLanguage({ swift });

/** The parser marks unexpected text as ERROR, and inserts an empty node for a missing token. */
function listErrorLines(node) {
    const { start, end } = node.range();
    if (node.kind() === 'ERROR' || start.index === end.index) return [start.line + 1];
    return node.children().flatMap(listErrorLines);
}

function findSyntaxErrors(source) {
    return listErrorLines(parse('swift', source).root());
}

it.each(listFileNames(SWIFT_DIRECTORY, '.swift'))('finds no syntax error in %s', (fileName) => {
    expect(findSyntaxErrors(readText(SWIFT_DIRECTORY, fileName))).toEqual([]);
});

it.each(['let = = 1', 'func run() { print(1 }'])('finds the syntax error in "%s"', (source) => {
    expect(findSyntaxErrors(source)).toContain(1);
});
