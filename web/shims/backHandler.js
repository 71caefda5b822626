// Makes the browser's Back button work like Android's. The history holds an entry for each screen or dialog that listens,
// pushed as it opens, since browsers skip entries that no tap led to.
const handlers = [];

const currentDepth = () => history.state?.depth ?? 0;

let depth = currentDepth();

const addMissingEntries = () => {
    while (depth < handlers.length) {
        history.pushState({depth: ++depth}, '');
    }
};

window.addEventListener('popstate', () => {
    const wentBack = currentDepth() < depth;

    depth = currentDepth();

    if (!wentBack) {
        return;
    }
    if (handlers.findLast((handle) => handle())) {
        // Whatever stayed open, such as a form with typed text, needs its entry again.
        setTimeout(addMissingEntries);
    } else {
        history.go(-depth - 1);
    }
});

export const BackHandler = {
    addEventListener: (_, handle) => {
        handlers.push(handle);
        addMissingEntries();

        return {remove: () => handlers.includes(handle) && handlers.splice(handlers.indexOf(handle), 1)};
    },
};
