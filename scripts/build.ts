import path from 'node:path';

import { bundleServer, bundleWebApp } from './bundles';
import { ROOT_DIRECTORY } from './expo';

const outputDirectory = path.join(ROOT_DIRECTORY, 'dist');

void Promise.all([bundleServer(outputDirectory), bundleWebApp(outputDirectory)]);
