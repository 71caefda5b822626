import {createBoundsCheck, followBreach} from '../../../rules/outOfBounds.js';

/** Sets the store's `outOfBounds` to 'outside', 'noGo' or null, from the device's own fixes and so also with no signal. */
export const followBounds = ({store, onClose}) => {
    let reasonAt = null;
    let breach = null;

    const judge = (fix) => {
        const {tables, event} = store.get();
        // Before and after the game everyone is outside.
        const counts = fix && event?.state === 'active';

        reasonAt ??= createBoundsCheck(Object.values(tables.layerFeatures ?? {}));
        breach = counts ? followBreach(breach, reasonAt, fix) : null;
        store.set({outOfBounds: breach?.isConfirmed ? breach.reason : null});
    };

    onClose(
        store.watch(
            ({tables}) => tables.layerFeatures,
            () => (reasonAt = null),
        ),
        store.watch(({fix}) => fix, judge),
    );
};
