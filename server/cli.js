#!/usr/bin/env node
import {parseArgs} from 'node:util';
import {modulesIn} from './modulesIn.js';
import {SetupError} from './settings.js';

const PROGRAM = 'tactical-event-companion';

const commandNames = modulesIn(new URL('commands', import.meta.url));

const loadCommand = (name) => import(`./commands/${name}.js`);

const usageOf = (commands) => ['Usage:', ...commands.map(({usage}) => `  ${PROGRAM} ${usage}`)].join('\n');

const isNegative = (arg) => /^-\d/.test(arg);

// parseArgs would take the western longitude in `--bbox -3.2,…` for a flag.
const joinNegatives = (args) => args.flatMap((arg, i) => (isNegative(arg) && i > 0 ? [] : [isNegative(args[i + 1]) ? `${arg}=${args[i + 1]}` : arg]));

const readFlags = (command, args) => {
    try {
        return parseArgs({args: joinNegatives(args), options: {...command.options, help: {type: 'boolean', short: 'h'}}}).values;
    } catch (error) {
        throw new SetupError(`${error.message}\n${usageOf([command])}`);
    }
};

const main = async ([name = 'help', ...args]) => {
    if (!commandNames.includes(name)) {
        const usage = usageOf(await Promise.all(commandNames.map(loadCommand)));

        if (!['help', '--help', '-h'].includes(name)) {
            throw new SetupError(`There is no command "${name}".\n${usage}`);
        }

        return console.log(usage);
    }

    const command = await loadCommand(name);
    const flags = readFlags(command, args);

    return flags.help ? console.log(usageOf([command])) : command.run(flags);
};

main(process.argv.slice(2)).catch((error) => {
    console.error(error instanceof SetupError || error.name === 'Problem' ? error.message : error);
    process.exit(1);
});
