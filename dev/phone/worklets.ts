import path from "node:path";

import ts from "typescript";

import { inProject } from "../paths";

const CAMERA_DIR = inProject("app/src/services/device/camera");
const DIRECTIVE = '"worklet";';
/** The language's own globals, and the library that worklets are made by. */
const ON_EVERY_RUNTIME = /node_modules\/(typescript\/lib|react-native-worklets)\//;

export type WorkletAudit = { names: string[]; faults: string[] };

type Definition = ts.FunctionDeclaration | ts.FunctionExpression | ts.ArrowFunction;

function isDefinition(node: ts.Node): node is Definition {
  return (
    ts.isFunctionDeclaration(node) || ts.isFunctionExpression(node) || ts.isArrowFunction(node)
  );
}

function descendants(node: ts.Node): ts.Node[] {
  return ts.isTypeNode(node) ? [] : [node, ...node.getChildren().flatMap(descendants)];
}

function opensWithDirective(node: ts.Node | undefined): boolean {
  const first =
    node && (ts.isBlock(node) || ts.isSourceFile(node)) ? node.statements[0] : undefined;
  return first?.getText() === DIRECTIVE;
}

/** A directive at the top of a file covers the functions that the file declares. */
function isWorklet(definition: Definition): boolean {
  return opensWithDirective(definition.body) || opensWithDirective(definition.getSourceFile());
}

/** The top-level declaration that a name stands for, through any imports. */
function topLevelDeclaration(checker: ts.TypeChecker, name: ts.Identifier): ts.Node | undefined {
  const symbol =
    checker.getShorthandAssignmentValueSymbol(name.parent) ?? checker.getSymbolAtLocation(name);
  const target =
    symbol && symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol;
  const declaration = target?.valueDeclaration;
  const statement =
    declaration && ts.isVariableDeclaration(declaration) ? declaration.parent.parent : declaration;
  return statement?.parent && ts.isSourceFile(statement.parent) ? declaration : undefined;
}

/** Why a name that a worklet uses would be missing on the camera's thread, if it would. */
function faultOf(name: ts.Identifier, declaration: ts.Node): string | undefined {
  const file = declaration.getSourceFile();
  if (file.fileName.includes("node_modules")) return "comes from a library";
  if (ts.isClassDeclaration(declaration)) return "is a class";
  if (file === name.getSourceFile() && declaration.pos > name.pos)
    return "is captured before it is defined";
  if (ts.findAncestor(name, ts.isParameter))
    return "is a default value, which a worklet cannot capture";
  const outermost = descendants(declaration)
    .filter(isDefinition)
    .filter(
      (definition) =>
        !ts.findAncestor(
          definition.parent,
          (node) => isDefinition(node) || ts.isCallExpression(node),
        ),
    );
  return outermost.every(isWorklet) ? undefined : "is no worklet";
}

/** Follows every name that the camera's worklets use, and every name that those use. */
export function auditFrameProcessor(): WorkletAudit {
  const files = ts.sys
    .readDirectory(CAMERA_DIR)
    .filter((file) => ts.sys.readFile(file)?.includes(DIRECTIVE));
  const program = ts.createProgram(files, {
    module: ts.ModuleKind.Preserve,
    paths: { "@/*": [inProject("app/src/*")] },
  });
  const checker = program.getTypeChecker();
  const nodes = files.flatMap((file) => program.getSourceFile(file) ?? []).flatMap(descendants);
  const reached = new Set<ts.Node>(nodes.filter(isDefinition).filter(isWorklet));
  const faults = reached.size === 0 ? ["The frame processor was not found."] : [];

  for (const user of reached) {
    for (const name of descendants(user).filter(ts.isIdentifier)) {
      const declaration = topLevelDeclaration(checker, name);
      if (!declaration || ON_EVERY_RUNTIME.test(declaration.getSourceFile().fileName)) continue;
      const fault = faultOf(name, declaration);
      if (fault)
        faults.push(`${path.basename(name.getSourceFile().fileName)}: ${name.text} ${fault}`);
      else reached.add(declaration);
    }
  }
  const names = [...reached]
    .filter(ts.isFunctionDeclaration)
    .flatMap(({ name }) => name?.text ?? []);
  return { names, faults };
}
