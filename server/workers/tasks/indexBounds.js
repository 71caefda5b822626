import {indexBounds} from '../../../rules/outOfBounds.js';

/** `rows` are stored layer features, whose geometry is JSON. */
export default ({rows}) => indexBounds(rows.map(({geometry, ...properties}) => ({properties, geometry: JSON.parse(geometry)})));
