import { build } from 'esbuild';
import express, { Router } from 'express';
import path from 'node:path';

const PAGE_DIRECTORY = path.join(__dirname, '../counterpart');

/** Serves the counterpart page. Its script is bundled on each load, so edits need no restart. */
export function createCounterpartRouter(): Router {
  const router = Router();
  router.get('/main.js', async (_request, response) => {
    const { outputFiles } = await build({
      entryPoints: [path.join(PAGE_DIRECTORY, 'main.tsx')],
      resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts', '.js'],
      bundle: true,
      write: false,
    });
    response.type('js').send(outputFiles[0]?.text);
  });
  return router.use(express.static(PAGE_DIRECTORY));
}
