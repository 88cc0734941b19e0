const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Ordered from top to bottom: a layer imports only the layers after it. */
const LAYERS = ['bootstrap', 'app', 'components', 'hooks', 'services', 'store'];
const LEAF_DIRECTORIES = ['types', 'constants', 'validation', 'locales'];
const ENTRY_ONLY_DIRECTORIES = ['native', 'modules', 'dev', 'e2e', 'server'];
const CORE_DIRECTORIES = ['package', 'card', 'pdf', 'pki'];
const CORE_DEPENDENCIES = { package: ['pdf', 'pki'], card: ['pki'], pdf: [], pki: [] };

const PLATFORM_PACKAGE_PATTERN = {
  regex: '^(react|expo|@expo|@react-native|zustand)',
  message: 'core/ is plain TypeScript: it imports neither React nor Expo.',
};

function restrictImports(fileGlob, forbiddenDirectories, extraPatterns = []) {
  const patterns = [
    {
      regex: `^@/(${forbiddenDirectories.join('|')})(/|$)`,
      message: 'This import violates the import direction in docs/architecture.md.',
    },
    { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' },
    { regex: '^node:', message: 'Node modules do not exist on a phone.' },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>: the index adds 2,500 modules to the bundle.',
    },
    ...extraPatterns,
  ];
  return {
    files: [fileGlob],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictCoreImports(fileGlob, allowedCoreDirectories) {
  const forbiddenCoreDirectories = CORE_DIRECTORIES.filter((name) => !allowedCoreDirectories.includes(name));
  return restrictImports(
    fileGlob,
    [
      ...LAYERS,
      ...LEAF_DIRECTORIES,
      ...ENTRY_ONLY_DIRECTORIES,
      ...forbiddenCoreDirectories.map((name) => `core/${name}`),
    ],
    [PLATFORM_PACKAGE_PATTERN],
  );
}

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'output', 'android', 'ios', '**/*.generated.ts', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'max-lines': ['error', 300],
      'no-empty': 'error',
      // tsc already checks these, and they parse every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  LAYERS.map((layer, index) =>
    restrictImports(`${layer}/**/*.{ts,tsx}`, [...LAYERS.slice(0, index), ...ENTRY_ONLY_DIRECTORIES]),
  ),
  LEAF_DIRECTORIES.map((name) => restrictImports(`${name}/**/*.ts`, [...LAYERS, ...ENTRY_ONLY_DIRECTORIES])),
  restrictImports('{native,modules}/**/*.{ts,tsx}', [...LAYERS, 'dev', 'e2e', 'server']),
  restrictImports('index.ts', ['modules', 'dev', 'e2e', 'server']),
  restrictCoreImports('core/*.ts', []),
  CORE_DIRECTORIES.map((name) =>
    restrictCoreImports(`core/${name}/**/*.ts`, [name, ...CORE_DEPENDENCIES[name]]),
  ),
);
