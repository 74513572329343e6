import { resolve } from 'node:path';
import { packageServer } from './server/packageServer';

const outputDirectory = resolve('out/server');
await packageServer(outputDirectory);
console.log(`Built ${outputDirectory}`);
