import { readFileSync } from 'node:fs';

import ts from 'typescript';

/** Matches `className`, `contentContainerClassName`, `ROW_CLASSES` and `getBoxClasses`. */
const CLASS_LIST_NAME = /class(Name|es)$/i;

export interface ClassUsage {
  classNames: string[];
  /** Components from packages that are given a class list, each as `<package>: <component>`. */
  libraryComponents: string[];
}

function listDescendants(node: ts.Node): ts.Node[] {
  const descendants: ts.Node[] = [];
  node.forEachChild((child) => {
    descendants.push(child, ...listDescendants(child));
  });
  return descendants;
}

function hasClassListName(node: ts.Node) {
  const hasName =
    ts.isJsxAttribute(node) ||
    ts.isPropertyAssignment(node) ||
    ts.isVariableDeclaration(node) ||
    ts.isFunctionDeclaration(node) ||
    ts.isBindingElement(node);
  return hasName && CLASS_LIST_NAME.test(node.name?.getText() ?? '');
}

function isComparisonOperand({ parent }: ts.Node) {
  return ts.isBinaryExpression(parent) && ['===', '!=='].includes(parent.operatorToken.getText());
}

function listClassNames(nodes: ts.Node[]) {
  return nodes
    .filter((node) => ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
    .filter((node) => ts.findAncestor(node, hasClassListName) && !isComparisonOperand(node))
    .flatMap((node) => node.text.match(/\S+/g) ?? []);
}

function listLibraryComponents(nodes: ts.Node[]) {
  const styledTagNames = nodes
    .filter(ts.isJsxOpeningLikeElement)
    .filter((element) => element.attributes.properties.some(hasClassListName))
    .map((element) => element.tagName.getText().split('.')[0]);
  return nodes
    .filter((node) => ts.isImportClause(node) || ts.isImportSpecifier(node))
    .filter((binding) => binding.name && styledTagNames.includes(binding.name.text))
    .map((binding) => {
      const moduleName = ts.findAncestor(binding, ts.isImportDeclaration)?.moduleSpecifier.getText().slice(1, -1);
      return `${moduleName}: ${binding.getFirstToken()?.getText()}`;
    })
    .filter((component) => !component.startsWith('.') && !component.startsWith('@/'));
}

/** Reads the syntax tree, because Tailwind's own scanner also takes words in comments, such as "fixed", for classes. */
export function findClassUsage(sourceDirectory: string): ClassUsage {
  const nodesByFile = ts.sys
    .readDirectory(sourceDirectory, ['.ts', '.tsx'])
    .map((path) => ({ path, source: readFileSync(path, 'utf8') }))
    .filter(({ source }) => /class(Name|es)/i.test(source))
    .map(({ path, source }) => ts.createSourceFile(path, source, ts.ScriptTarget.Latest, true))
    .map(listDescendants);
  return {
    classNames: [...new Set(nodesByFile.flatMap(listClassNames))],
    libraryComponents: [...new Set(nodesByFile.flatMap(listLibraryComponents))],
  };
}
