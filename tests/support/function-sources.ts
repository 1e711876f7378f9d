import { memoize, uniq } from 'es-toolkit';
import ts from 'typescript';

const SECRET_USE_PATTERN = /\bgateways\s*\.(\w+)|\.getCodeHashKey\(/g;

const program = ts.createProgram(ts.sys.readDirectory('functions/src', ['.ts'], ['**/*.test.ts']), {
  noLib: true,
  noResolve: true,
  types: [],
  module: ts.ModuleKind.Preserve,
});
const checker = program.getTypeChecker();

function listDescendants(node: ts.Node, descendants: ts.Node[] = []) {
  descendants.push(node);
  node.forEachChild((child) => void listDescendants(child, descendants));
  return descendants;
}

const definitionProperties = program
  .getSourceFiles()
  .filter(({ fileName }) => fileName.endsWith('.functions.ts'))
  .flatMap((sourceFile) => listDescendants(sourceFile))
  .filter(ts.isPropertyAssignment);

/** Finds `functionName: onEvent(…)` or `defineCallable(context, { name: 'functionName', … })`. */
function findDefinition(functionName: string): ts.Node {
  for (const { name, initializer, parent } of definitionProperties) {
    const key = ts.isComputedPropertyName(name)
      ? checker.getTypeAtLocation(name.expression).value
      : name.text;
    if (key === functionName) return initializer;
    if (key === 'name' && initializer.text === functionName) return parent.parent;
  }
  throw new Error(`No *.functions.ts file defines functionName ${functionName}`);
}

/** Lists the functions and variables that `node` names, in any file. */
const listReferencedDeclarations = memoize((node: ts.Node) =>
  listDescendants(node)
    .filter(ts.isIdentifier)
    .flatMap((identifier) => checker.getSymbolAtLocation(identifier) ?? [])
    .map((symbol) => checker.getShorthandAssignmentValueSymbol(symbol.valueDeclaration) ?? symbol)
    .map((symbol) =>
      symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol,
    )
    .flatMap(({ valueDeclaration }) => valueDeclaration ?? [])
    .filter((value) => ts.isFunctionDeclaration(value) || ts.isVariableDeclaration(value)),
);

/** Lists the secret scopes that occur in the code that a deployed function can reach. */
export function listReadSecretScopes(functionName: string): string[] {
  const reachableNodes = new Set([findDefinition(functionName)]);
  // Iterating over a Set also visits the values that are added meanwhile.
  for (const node of reachableNodes) {
    for (const declaration of listReferencedDeclarations(node)) reachableNodes.add(declaration);
  }
  const source = [...reachableNodes].map((node) => node.getText()).join('\n');
  return uniq([...source.matchAll(SECRET_USE_PATTERN)].map(([, scope]) => scope ?? 'codeHash'));
}
