import {TerraDraw, TerraDrawLineStringMode, TerraDrawPointMode, TerraDrawPolygonMode, TerraDrawRectangleMode, TerraDrawSelectMode} from 'terra-draw';
import {TerraDrawMapLibreGLAdapter} from 'terra-draw-maplibre-gl-adapter';
import {feature} from './geojson.js';
import {putTogether, takeApart} from './shapeParts.js';

const TOOL_OF_MODE = {point: 'point', line: 'linestring', area: 'polygon', box: 'rectangle'};
const TOOL_OF_TYPE = {Point: 'point', LineString: 'linestring', Polygon: 'polygon'};
const FINGER_PX = 24;

const handleStyles = (names, radius, fill, rim) =>
    Object.assign({}, ...names.map((name) => ({[`${name}Color`]: fill, [`${name}Width`]: radius, [`${name}OutlineColor`]: rim, [`${name}OutlineWidth`]: 2.5})));

const buildTools = ({draft, halo}) => {
    const styles = {
        ...handleStyles(['point', 'selectedPoint', 'selectionPoint', 'closingPoint'], 9, draft, halo),
        ...handleStyles(['midPoint', 'coordinatePoint'], 5, halo, draft),
        ...{lineStringColor: draft, lineStringWidth: 3, selectedLineStringColor: draft, selectedLineStringWidth: 3},
        ...{fillColor: draft, fillOpacity: 0.18, outlineColor: draft, outlineWidth: 3},
        ...{selectedPolygonColor: draft, selectedPolygonFillOpacity: 0.18, selectedPolygonOutlineColor: draft, selectedPolygonOutlineWidth: 3},
    };
    const options = {styles, pointerDistance: FINGER_PX};
    const corners = {feature: {coordinates: {draggable: true, deletable: true, midpoints: {draggable: true}}}};

    return [
        new TerraDrawPointMode(options),
        new TerraDrawLineStringMode({...options, showCoordinatePoints: true}),
        new TerraDrawPolygonMode({...options, showCoordinatePoints: true}),
        new TerraDrawRectangleMode({...options, drawInteraction: 'click-move-or-drag'}),
        new TerraDrawSelectMode({
            ...options,
            allowManualDeselection: false,
            keyEvents: null,
            flags: {point: {feature: {draggable: true}}, linestring: corners, polygon: corners, rectangle: {feature: {coordinates: {resizable: 'opposite'}}}},
        }),
    ];
};

/** The corners set so far as a geometry, without the one that trails the pointer. Null until they make a line or an area. */
const committedShape = ({geometry: {type, coordinates}, properties}) => {
    if (type === 'LineString') {
        return coordinates.length > 2 ? {type, coordinates: coordinates.slice(0, -1)} : null;
    }

    const corners = coordinates[0].slice(0, properties.committedCoordinateCount ?? 0);

    return corners.length >= 3 ? {type, coordinates: [[...corners, corners[0]]]} : null;
};

/** Drawing and reshaping by touch. A finished shape stays on the map with handles. `onChange(geometry, finished)` reports each step. */
export const createDrawing = (map, palette, onChange) => {
    let draw = null;
    let mode = null;
    let reported = null;
    let editing = null;

    const report = (geometry, finished) => {
        const isNews = JSON.stringify(geometry) !== JSON.stringify(reported) || finished;

        reported = geometry;

        return isNews && onChange(geometry, finished);
    };

    const edit = (geometry) => {
        draw.clear();
        draw.setMode('select');

        const parts = takeApart(geometry);
        const ids = parts.map(() => draw.getFeatureId());

        draw.addFeatures(parts.map((part, index) => ({...feature(part, {mode: mode === 'box' ? 'rectangle' : TOOL_OF_TYPE[part.type]}), id: ids[index]})));
        editing = {geometry, parts, ids};
        ids.filter((id) => draw.hasFeature(id))
            .slice(0, 1)
            .forEach((id) => draw.selectFeature(id));
    };

    const editedShape = () =>
        putTogether(
            editing.geometry,
            editing.ids.map((id, index) => draw.getSnapshotFeature(id)?.geometry ?? editing.parts[index]),
        );

    const reportSketch = () => {
        const sketch = !editing && draw?.getSnapshot().find(({geometry, properties}) => properties.currentlyDrawing && geometry.type !== 'Point');

        if (sketch) {
            report(committedShape(sketch), false);
        }
    };

    const handleFinish = (id) => {
        report(editing ? editedShape() : draw.getSnapshotFeature(id).geometry, true);

        if (!editing) {
            const [session, shape] = [draw, reported];

            // The tool is still tidying up when it reports.
            queueMicrotask(() => draw === session && edit(shape));
        }
    };

    const set = (drawing) => {
        const geometry = drawing?.geometry ?? null;

        draw?.stop();
        [draw, mode, reported, editing] = [null, drawing?.mode, geometry, null];

        if (geometry || TOOL_OF_MODE[mode]) {
            draw = new TerraDraw({adapter: new TerraDrawMapLibreGLAdapter({map, coordinatePrecision: 7}), modes: buildTools(palette)});
            draw.start();
            // One tap makes several changes, and only the last is a whole shape.
            draw.on('change', () => queueMicrotask(reportSketch));
            draw.on('finish', handleFinish);
            geometry ? edit(geometry) : draw.setMode(TOOL_OF_MODE[mode]);
        }
    };

    return {set};
};
