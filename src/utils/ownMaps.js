// Which tiles belong to whom. A scope is `{eventId, ownMap}`, where `ownMap` is the event's `{id, bbox}` or null.
import {overlaps} from '../../rules/boxes.js';

/** What a region of this box must say of the scope's own map, to the server and in its record. */
export const ownMapIn = ({eventId, ownMap}, bbox) => (ownMap && overlaps(ownMap.bbox, bbox) ? {eventId, mapId: ownMap.id} : {});

/** A region cut from an event's own map serves only that event, and its copies while they share the map. */
export const servesScope = (region, {eventId, ownMap}) => !region.mapId || region.eventId === eventId || region.mapId === ownMap?.id;

/** Whether a region was cut from the own map that the event has now, or there was and is none in its box. */
export const isOfCurrentMap = (region, scope) => region.mapId === ownMapIn(scope, region.bbox).mapId;
