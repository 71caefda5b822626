import {Fragment} from 'preact';
import {MAP_PALETTES} from '../../../rules/map/palette.js';
import {squadmateSymbol} from '../../../rules/map/symbols.js';
import {legendEntries} from '../../../src/utils/legendEntries.js';
import {language, t, translator} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Toggle} from '../parts/Toggle.js';
import {useTheme} from './useMapPage.js';

const mapWords = translator.getFixedT(language, 'map');

const Part = ({path, text, size, fill = 'none', stroke, width, dash, at: [x, y] = [0, 0]}) =>
    path ? (
        <path
            d={path}
            transform={`translate(${x} ${y})`}
            fill={fill}
            stroke={stroke}
            stroke-width={width}
            stroke-dasharray={dash}
            stroke-linecap={dash ? 'butt' : 'round'}
        />
    ) : (
        <text x={x} y={y} fill={fill} font-size={size}>
            {text}
        </text>
    );

export const Legend = () => {
    const {store, state} = useApp();
    const {tables, event, showGrid} = state;
    const sides = Object.values(tables.factions ?? {});
    const features = Object.values(tables.layerFeatures ?? {});
    const all = legendEntries({t: mapWords, palette: MAP_PALETTES[useTheme()], sides, features});
    const shownStatuses = ['accepted', 'inVerification'].map((status) => t(`common:status.${status}`));
    const ownSquad = event?.membership.squad && sides[0] ? [[t('squad', event.membership), squadmateSymbol(sides[0])]] : [];
    const sections = {...all, sides: [...all.sides, ...ownSquad], objectives: all.objectives.filter(([label]) => shownStatuses.includes(label))};

    return (
        <main>
            <section>
                <Toggle label={mapWords('grid')} hint={mapWords('gridHint')} on={showGrid} onChange={(on) => store.save({showGrid: on})} />
            </section>
            {Object.entries(sections).map(([name, entries]) => (
                <Fragment key={name}>
                    <h2>{mapWords(`legend.${name}`)}</h2>
                    <section className="legend">
                        {entries.map(([label, parts], index) => (
                            <p key={index}>
                                <svg viewBox="-23 -18 46 36" aria-hidden="true">
                                    {parts.map((part, place) => (
                                        <Part key={place} {...part} />
                                    ))}
                                </svg>
                                {label}
                            </p>
                        ))}
                    </section>
                </Fragment>
            ))}
        </main>
    );
};
