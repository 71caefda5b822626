import {useState} from 'react';
import {differingFields, mergeDrafts} from './missionDraft';

// A choice is about the two versions that were shown, and lapses when either changes.
const keyOf = (conflict) => JSON.stringify(conflict);

/**
 * Takes what others have saved into an open form. `base` is the draft that the form began from, and `latest` the one that is stored now.
 * Nothing is taken while one of the `conflicts` waits for `choose(conflict, 'mine' | 'theirs')`. `takenFields` names what was taken.
 */
export const useOtherEdits = ({form, base, latest, onBaseChange}) => {
    const [choices, setChoices] = useState({});
    const [takenFields, setTakenFields] = useState([]);

    const theirFields = differingFields(base, latest);
    const merge = (mine) => mergeDrafts({base, mine, theirs: latest}, (conflict) => choices[keyOf(conflict)] ?? 'mine');
    const conflicts = theirFields.length > 0 ? merge(form.values).conflicts.filter((conflict) => !choices[keyOf(conflict)]) : [];

    // State that follows from a prop is set while rendering, so that no key stroke can fall in between.
    if (theirFields.length > 0 && conflicts.length === 0) {
        form.change((values) => merge(values).merged);
        onBaseChange(latest);
        setChoices({});
        setTakenFields([...new Set([...takenFields, ...theirFields])]);
    }

    const choose = (conflict, side) => {
        setChoices((made) => ({...made, [keyOf(conflict)]: side}));
        form.clearErrors();
    };

    return {conflicts, choose, takenFields};
};
