/** Acts on what the address holds after its `#`: a join code from the phone's camera, or the demo's ready-made player. */
export const followLinks = ({store, navigation, codes, joining}) => {
    const follow = () => {
        const {href, hash} = location;
        const fields = new URLSearchParams(hash.slice(1));
        const showProblem = ({message}) => store.set({problem: message});

        if (hash) {
            // This also takes the code out of the address, from where it would be bookmarked and shared.
            navigation.replace('home');
        }
        if (fields.has('join')) {
            codes.enter(href).catch(showProblem);
        } else if (fields.has('token')) {
            joining.enterDemo(fields.get('token'), fields.get('event')).catch(showProblem);
        }
    };

    window.addEventListener('hashchange', follow);
    follow();
};
