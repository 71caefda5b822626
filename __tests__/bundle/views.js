// Stands in for the native half of the renderer: it keeps the tree of views, and sends them events. Nothing is laid out or drawn.
export const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};

const flatten = (node) => [node, ...node.children.flatMap(flatten)];

export const createViews = () => {
    const laidOut = new Set();
    const commands = [];
    let shown = [];
    let handleEvent;

    const send = ({handle, tag}, event, payload) => handleEvent(handle, event, {target: tag, ...payload});
    const clone = (node, props, children) => ({...node, props: {...node.props, ...props}, children: [...children]});

    const reportLayouts = () => {
        for (const view of shown.filter(({tag, props}) => props.onLayout && !laidOut.has(tag))) {
            laidOut.add(view.tag);
            send(view, 'topLayout', {layout: {x: 0, y: 0, ...WINDOW}});
        }
    };

    const uiManager = {
        createNode: (tag, name, _root, props, handle) => ({tag, name, props: {...props}, handle, children: []}),
        cloneNodeWithNewChildren: (node) => clone(node, {}, []),
        cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
        cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
        appendChild: (parent, child) => parent.children.push(child),
        createChildSet: () => [],
        appendChildToSet: (set, child) => set.push(child),
        registerEventHandler: (handler) => (handleEvent = handler),
        dispatchCommand: (view, name, values) => commands.push({view, name, values}),
        setNativeProps: () => {},
        completeRoot: (_root, set) => {
            shown = set.flatMap(flatten);
            setTimeout(reportLayouts);
        },
    };

    return {uiManager, commands, send, all: () => shown};
};
