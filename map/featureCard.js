import {element} from './furniture.js';

// The playing field lies under nearly every tap, so its name alone is no news.
const hasNews = ({properties: {layer, name, kind, description}}) => Boolean(kind || description || (name && layer !== 'field'));

/** Tells what a tapped layer feature is. It is part of the page, so that the app and the player app show the same. All is set as text. */
export const createFeatureCard = (foot, scene) => {
    const card = element('div', 'card', foot);
    const words = element('div', 'words', card);
    const [title, kindLine, body] = ['name', 'kind', 'description'].map((part) => element('div', part, words));
    const close = element('button', 'close', card);
    let featureId = null;

    const refresh = () => {
        const {name, kind, description} = scene.features.find(({id}) => id === featureId)?.properties ?? {};
        const kindName = scene.texts.zones?.[kind] ?? '';

        card.hidden = !(name || kind || description);
        card.style.borderLeftColor = kind ? `var(--${kind})` : '';
        title.textContent = name || kindName;
        kindLine.textContent = kindName === title.textContent ? '' : kindName;
        body.textContent = description ?? '';
        close.setAttribute('aria-label', scene.texts.close);
    };

    /** Shows the first of these features that has something to tell, or closes. */
    const show = (featureIds) => {
        const tapped = scene.explainFeatures === false ? [] : featureIds.map((wanted) => scene.features.find(({id}) => id === wanted));

        featureId = tapped.filter(Boolean).find(hasNews)?.id ?? null;
        refresh();
    };

    foot.prepend(card);
    card.setAttribute('role', 'status');
    close.textContent = '×';
    close.addEventListener('click', () => show([]));
    refresh();

    return {show, refresh};
};
