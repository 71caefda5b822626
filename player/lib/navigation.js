const HOME = {view: 'home', depth: 0};

/** Each view is an entry in the browser's history, so that Back stays inside the app and a reload keeps the view. */
export const createNavigation = ({store}) => {
    const show = () => store.set({route: history.state ?? HOME});

    const write = (method, route) => {
        history[method](route, '', location.pathname);
        show();
    };

    const replace = (view, id) => write('replaceState', {view, id, depth: store.get().route.depth});

    window.addEventListener('popstate', show);
    show();

    return {
        replace,
        back: () => (store.get().route.depth > 0 ? history.back() : replace('home')),

        go(view, id) {
            const {route} = store.get();

            if (route.view !== view || route.id !== id) {
                write('pushState', {view, id, depth: route.depth + 1});
            }
        },
    };
};
