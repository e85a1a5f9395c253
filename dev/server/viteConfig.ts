import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import { createBackendPlugin } from './previewBackend';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const PREVIEW_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/preview');
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const MODULE_TYPES = { '.js': 'jsx' } as const;
const WORKLET_PACKAGE_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|actions-sheet|keyboard-controller)\//;
const WORKLET_CODE_PATTERN = /['"]worklet['"]|react-native-reanimated|Gesture\./;

/** Runs the worklets Babel plugin on app sources and on libraries that ship untransformed worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const [filename] = id.split('?');
    const isCandidate =
      /\.[jt]sx?$/.test(filename) &&
      (!filename.includes('node_modules') || WORKLET_PACKAGE_PATTERN.test(filename));
    if (!isCandidate || !WORKLET_CODE_PATTERN.test(code)) return null;
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export function createBundlerConfig(isBuild: boolean): InlineConfig {
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    logLevel: isBuild ? 'error' : 'info',
    plugins: [workletsPlugin, react()],
    define: { __DEV__: JSON.stringify(!isBuild), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
      },
    },
    build: { minify: false, rolldownOptions: { moduleTypes: MODULE_TYPES } },
  };
}

export function createPreviewConfig(dataDirectory: string, isBuild: boolean): InlineConfig {
  const address = { host: '127.0.0.1', port: Number(process.env.PORT ?? 5173), strictPort: true };
  const input = ['index.html', 'app.html'].map(name => join(PREVIEW_DIRECTORY, name));
  const config = createBundlerConfig(isBuild);
  return {
    ...config,
    cacheDir: join(dataDirectory, 'vite'),
    plugins: [config.plugins, createBackendPlugin(dataDirectory)],
    build: {
      outDir: join(dataDirectory, 'bundle'),
      minify: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES, input },
    },
    server: { ...address, fs: { allow: [PROJECT_DIRECTORY] } },
    preview: address,
  };
}
