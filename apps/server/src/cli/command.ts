import { parseArgs } from 'node:util';
import { t } from '@fleet-tyres/shared';
import { z } from 'zod';
import type { Environment } from '../settings';

export interface Command {
  /** What follows the command's name, such as `--name NAME`. */
  syntax: string;
  /** Checks the arguments, and returns the work to do. */
  prepare(args: string[]): (environment: Environment) => Promise<void>;
}

/** A key such as `--name` is an option, and one such as `DIR` a plain argument. All are required. */
export function command<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  run: (environment: Environment, input: z.output<z.ZodObject<Shape>>) => Promise<void>,
): Command {
  const keys = Object.keys(shape);
  const plain = keys.filter((key) => !key.startsWith('--'));
  const options = keys.filter((key) => key.startsWith('--')).map((key) => key.slice(2));

  return {
    syntax: [...options.map((name) => `--${name} ${name.replace(/.*-/, '').toUpperCase()}`), ...plain].join(
      ' ',
    ),
    prepare(args) {
      const { values, positionals } = parseArgs({
        args,
        options: Object.fromEntries(options.map((name) => [name, { type: 'string' as const }])),
        allowPositionals: true,
      });
      const extra = positionals[plain.length];
      if (extra !== undefined) throw new Error(t('cli.extraArgument', { value: extra }));

      const given = Object.fromEntries([
        ...options.map((name) => [`--${name}`, values[name]] as const),
        ...plain.map((name, index) => [name, positionals[index]] as const),
      ]);
      const { data, error } = z.object(shape).safeParse(given);
      if (!error) return (environment) => run(environment, data);
      const problems = error.issues.map(({ path, message }) => {
        const name = String(path[0]);
        return given[name] ? `${name}: ${message}.` : t('cli.missingArgument', { name });
      });
      throw new Error([...new Set(problems)].join('\n'));
    },
  };
}
