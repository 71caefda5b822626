import {toProblem} from '../utils/toProblem';

/** Runs work for a screen, which gets `{state: 'sent', result}` or `{state: 'refused', problem}` and never an exception. */
export const outcomeOf = async (work, {translator}) => {
    try {
        return {state: 'sent', result: await work()};
    } catch (error) {
        // Whatever the server did not cause comes from the device's storage, whose own wording helps no one.
        return {state: 'refused', problem: toProblem(error.kind ? error : {code: 'notSaved', message: translator.t('sync:problem.notSaved')})};
    }
};
