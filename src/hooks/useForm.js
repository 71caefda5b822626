import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {validate} from '../../rules/validation';
import {dismissRefusal} from '../reducers/outbox';

const same = (one, other) => JSON.stringify(one) === JSON.stringify(other);

const enteredIn = (write, initial) => Object.fromEntries(Object.entries(write?.request.data ?? {}).filter(([name]) => name in initial));

/**
 * A form checked by a schema from rules/. `toInput` turns what was typed into the schema's input, and `field(name)` gives a control its props.
 * A form that edits a shared record sets `onlyChanges`, so that it cannot undo what a colleague changed while it was open.
 * `reopened` is a refused write: the form starts with what was entered and why it was refused, and saving takes it off the list.
 *
 * `submit(send, prepare?)` calls `send(cleanValue)`, which gives a write's outcome. It answers null while the form is invalid or refused.
 * `prepare(cleanValue)` is a step before that which changes nothing, such as a look-up. Closing the form during it sends nothing.
 * Once `sending` is set, it is too late to cancel.
 */
export const useForm = ({schema, initial, toInput = (typed) => typed, onlyChanges = false, reopened}) => {
    const {i18n} = useTranslation();
    const dispatch = useDispatch();
    const [saved, setSaved] = useState(initial);
    const [values, setValues] = useState(() => ({...saved, ...enteredIn(reopened, saved)}));
    const [showErrors, setShowErrors] = useState(false);
    const [problem, setProblem] = useState(reopened?.problem ?? null);
    const [stage, setStage] = useState(null);
    // State alone would let a second submit through before the next render.
    const underWay = useRef(false);
    const open = useRef(false);

    useEffect(() => {
        open.current = true;

        return () => {
            open.current = false;
        };
    }, []);

    const check = () => validate(schema, toInput(values), i18n.language);
    const errors = (showErrors && check().errors) || {};

    const change = (changes) => setValues((current) => ({...current, ...(typeof changes === 'function' ? changes(current) : changes)}));

    const clearErrors = () => {
        setShowErrors(false);
        setProblem(null);
    };

    const sendChanges = (send, clean) => {
        const [before, after] = [toInput(saved), toInput(values)];
        const changed = Object.entries(clean).filter(([name]) => !same(before[name], after[name]));

        return changed.length > 0 ? send(Object.fromEntries(changed)) : {state: 'sent'};
    };

    const deliver = async (clean, send, prepare) => {
        if (prepare) {
            setStage('preparing');

            const prepared = await prepare(clean);

            if (prepared.state === 'refused' || !open.current) {
                return {...prepared, state: 'refused'};
            }
        }

        setStage('sending');

        return onlyChanges ? sendChanges(send, clean) : send(clean);
    };

    const submit = async (send, prepare) => {
        if (underWay.current) {
            return null;
        }

        const checked = check();

        clearErrors();

        if (checked.errors) {
            // Errors that are shown anew come into sight, and are read out, at every try.
            await (showErrors && new Promise(requestAnimationFrame));
            setShowErrors(true);

            return null;
        }

        underWay.current = true;
        setShowErrors(true);

        try {
            const outcome = await deliver(checked.value, send, prepare);

            if (outcome.state === 'refused') {
                setProblem(outcome.problem);

                return null;
            }

            setSaved(values);

            if (reopened) {
                dispatch(dismissRefusal(reopened.id));
            }

            return outcome;
        } finally {
            underWay.current = false;
            setStage(null);
        }
    };

    const field = (name) => ({value: values[name], onChange: (value) => change({[name]: value}), error: errors[name]});
    const progress = {busy: stage !== null, sending: stage === 'sending', dirty: !same(values, saved)};

    return {values, errors, problem, ...progress, change, field, submit, clearErrors};
};
