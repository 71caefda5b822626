// Runs suites by folder: `node scripts/test.js server app/missions -- -t "decline"`. With no folder, those that need only Node.
import {spawnSync} from 'node:child_process';

const DEFAULT_SUITES = ['rules', 'tiles', 'scripts', 'server', 'app'];

const args = process.argv.slice(2);
const firstOption = args.findIndex((arg) => arg.startsWith('-'));
const named = firstOption < 0 ? args : args.slice(0, firstOption);
const options = args.slice(named.length).filter((arg) => arg !== '--');
const suites = named.length > 0 ? named : DEFAULT_SUITES;

const passes = (chosen, config, nodeOptions) => {
    if (chosen.length === 0) {
        return true;
    }

    const paths = chosen.map((suite) => `/__tests__/${suite}`);

    return (
        spawnSync(process.execPath, [...nodeOptions, 'node_modules/jest/bin/jest.js', '--config', config, ...paths, ...options], {stdio: 'inherit'}).status ===
        0
    );
};

// React Native's preset compiles everything to CommonJS, which Jest cannot mix with real ES modules in one run.
const isApp = (suite) => suite.split('/')[0] === 'app';
const results = [
    passes(
        suites.filter((suite) => !isApp(suite)),
        'jest.node.config.js',
        ['--experimental-vm-modules', '--disable-warning=ExperimentalWarning'],
    ),
    passes(suites.filter(isApp), 'jest.config.js', []),
];

process.exitCode = results.every(Boolean) ? 0 : 1;
