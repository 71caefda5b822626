// npm runs this after an install in a clone, and before it packs or installs from git. A server-only install has neither tool.
import {existsSync} from 'node:fs';

if (existsSync('.git') && existsSync('node_modules/husky')) {
    (await import('husky')).default();
}

if (existsSync('node_modules/vite')) {
    await import('./build.js');
}
