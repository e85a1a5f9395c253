import assert from 'node:assert';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { listFiles, readProjectFile } from './projectFiles';

/** Parses the app's own native sources with tree-sitter. It finds syntax errors, not type errors. */
export function checkNativeSyntax(): void {
  registerDynamicLanguage({ kotlin, swift });
  const pathsByLanguage = {
    swift: listFiles('ios/Atoll', /\.swift$/),
    kotlin: listFiles('android/app/src', /\.kt$/),
  };
  for (const [language, paths] of Object.entries(pathsByLanguage)) {
    for (const path of paths) {
      const errorNode = parse(language, readProjectFile(path))
        .root()
        .find({ rule: { kind: 'ERROR' } });
      assert(
        !errorNode,
        `${path} has a syntax error at line ${(errorNode?.range().start.line ?? 0) + 1}`
      );
    }
  }
}
