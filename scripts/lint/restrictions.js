import { builtinRules } from 'eslint/use-at-your-own-risk';

/**
 * ESLint keeps one list for `no-restricted-imports` in each file, so where the files of two restrictions
 * overlap, the later would silently replace the earlier. Here each restriction is a rule of its own.
 */
export function restrictions(kind, list) {
  const rule = builtinRules.get(`no-restricted-${kind}`);
  const plugin = { rules: Object.fromEntries(list.map((_, index) => [index, rule])) };
  return list.map(({ files, except = [], ...restriction }, index) => ({
    files,
    ignores: except,
    plugins: { [kind]: plugin },
    rules: {
      [`${kind}/${index}`]: ['error', kind === 'imports' ? { patterns: [restriction] } : restriction],
    },
  }));
}
