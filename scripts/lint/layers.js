/** Imports run one way. docs/architecture.md draws the layers that these rules hold. */

const folders = (...names) => `^\\.\\.?/(.*/)?(${names.join('|')})(/|$)`;

const PLATFORMS = '^(node:|react($|-)|@react-|@tanstack/|expo($|-)|@expo|fastify|@fastify/|antd)';
const VIEWS = ['apps/mobile/src/{screens,components,navigation,forms}/**'];

export const layerImports = [
  {
    files: ['{apps,packages}/*/src/**'],
    regex: `^@fleet-tyres/(mobile|web|server|e2e)|${folders('src', 'test', 'bench')}`,
    message: 'Source imports its own package and @fleet-tyres/shared, and no other app or test.',
  },
  {
    files: ['packages/shared/src/**', 'apps/mobile/src/sync/**'],
    regex: PLATFORMS,
    message: 'This is plain TypeScript, which runs anywhere. What it needs of a platform is handed to it.',
  },
  {
    files: ['apps/mobile/src/sync/**'],
    regex: folders('storage', 'device'),
    message: 'The engine is handed its storage and devices.',
  },
  {
    files: ['apps/mobile/src/{sync,storage,device}/**'],
    regex: folders('screens', 'components', 'hooks', 'navigation', 'providers'),
    message: 'The layers below the hooks know nothing of the screens.',
  },
  {
    files: ['apps/mobile/src/{components,hooks}/**'],
    regex: folders('screens'),
    message: 'Screens import components and hooks, never the other way.',
  },
  {
    files: ['apps/mobile/src/components/controls/**'],
    regex: folders('fleet'),
    message: 'The general controls know nothing of tyres.',
  },
  { files: VIEWS, regex: folders('storage'), message: 'Screens reach storage through hooks.' },
  {
    files: VIEWS,
    regex: folders('sync'),
    allowTypeImports: true,
    message: 'Screens reach the engine through hooks, and import only its types.',
  },
  {
    files: ['apps/server/src/api/**'],
    regex: `${folders('db')}|^(kysely|pg|better-sqlite3)$`,
    message: 'Routes call services, and services call the database.',
  },
  {
    files: ['apps/server/src/{services,db,mail,photos}/**'],
    regex: folders('api', 'cli', 'demo'),
    message: 'Services know nothing of routes or commands.',
  },
  {
    files: ['apps/server/src/db/**'],
    regex: folders('services'),
    message: 'Services call the database, never the other way.',
  },
];
