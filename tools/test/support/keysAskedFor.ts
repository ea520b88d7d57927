import { join } from "node:path";
import ts from "typescript";

/** Every key that a workspace can pass to `t`. The compiler expands ones such as `tabs.${name}`. */
export function keysAskedFor(workspace) {
  const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
    join(workspace, "tsconfig.json"),
    {},
    ts.sys,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const keys = new Set();

  function visit(node) {
    if (ts.isCallExpression(node) && node.expression.getText() === "t") {
      const type = checker.getTypeAtLocation(node.arguments[0]);
      for (const key of type.isUnion() ? type.types : [type])
        if (key.isStringLiteral()) keys.add(key.value);
    }
    ts.forEachChild(node, visit);
  }
  for (const name of fileNames) visit(program.getSourceFile(name));
  return keys;
}
