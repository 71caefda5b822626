import {overlaps} from '../rules/boxes.js';
import {viewOf} from './geojson.js';
import {showScale} from './scaleBar.js';

const NEEDLE = `<svg viewBox="-24 -24 48 48" aria-hidden="true">
<path class="north" d="M0 -9L5 4H-5Z"/><path class="south" d="M0 17L5 4H-5Z"/><path class="letter" d="M-3 -12V-19L3 -12V-19"/></svg>`;

export const element = (tag, className, parent) => parent.appendChild(Object.assign(document.createElement(tag), {className}));

/** The scale bar, the compass, the attribution and the notice for places without tiles. All words come from the app, and are set as text. */
export const createFurniture = (map, scene) => {
    const container = map.getContainer();
    const compass = element('button', 'compass', container);
    const foot = element('div', 'foot', container);
    const notice = element('div', 'plate notice', foot);

    showScale(map, element('div', 'scale', foot));

    const attribution = element('div', 'attribution', foot);

    compass.innerHTML = NEEDLE;
    compass.addEventListener('click', () => map.resetNorth({duration: 250}));
    notice.setAttribute('role', 'status');

    const turnNeedle = () => (compass.firstChild.style.transform = `rotate(${-map.getBearing()}deg)`);

    const refresh = () => {
        const {coverage, texts} = scene;
        const view = viewOf(map);
        const inView = (coverage?.archives ?? []).filter(({bbox}) => overlaps(bbox, view));
        const drawn = inView.filter(({minZoom}) => minZoom <= map.getZoom());
        const credits = new Set(drawn.map((archive) => (archive.fictional ? texts.fictional : archive.attribution)).filter(Boolean));

        compass.setAttribute('aria-label', texts.compass);
        map.getCanvas().setAttribute('aria-label', texts.map);
        notice.textContent = coverage && drawn.length === 0 ? texts[inView.length > 0 ? 'zoomIn' : 'noData'] : '';
        attribution.textContent = [...credits].join(' · ');
        container.style.setProperty('--covered', `${scene.coveredHeight}px`);
    };

    map.on('rotate', turnNeedle);
    map.on('moveend', refresh);
    turnNeedle();

    return {foot, refresh};
};
