import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {validate} from '../../rules/validation';

/**
 * A form checked by a schema from rules/. `toInput` turns what was typed into the schema's input.
 * `field(name)` gives a control its props. `submit(send)` calls `send(cleanValue)`, which gives a write's outcome; it answers null while the form is invalid or refused.
 */
export const useForm = ({schema, initial, toInput = (typed) => typed}) => {
    const {i18n} = useTranslation();
    const [saved, setSaved] = useState(initial);
    const [values, setValues] = useState(saved);
    const [showErrors, setShowErrors] = useState(false);
    const [problem, setProblem] = useState(null);
    const [busy, setBusy] = useState(false);
    // State alone would let a double tap through before the next render.
    const sending = useRef(false);

    const check = () => validate(schema, toInput(values), i18n.language);
    const errors = (showErrors && check().errors) || {};

    const change = (changes) => setValues((current) => ({...current, ...(typeof changes === 'function' ? changes(current) : changes)}));

    const submit = async (send) => {
        const checked = check();

        setShowErrors(true);
        setProblem(null);

        if (checked.errors || sending.current) {
            return null;
        }

        sending.current = true;
        setBusy(true);

        try {
            const outcome = await send(checked.value);

            if (outcome.state === 'refused') {
                setProblem(outcome.problem);

                return null;
            }

            setSaved(values);

            return outcome;
        } finally {
            sending.current = false;
            setBusy(false);
        }
    };

    const clearErrors = () => {
        setShowErrors(false);
        setProblem(null);
    };

    const field = (name) => ({value: values[name], onChange: (value) => change({[name]: value}), error: errors[name]});

    return {values, errors, problem, busy, dirty: JSON.stringify(values) !== JSON.stringify(saved), change, field, submit, clearErrors};
};
