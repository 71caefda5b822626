import {useTextRoom} from './useTextRoom';

const DESK_FROM = 1000;
const SIDE = {least: 320, share: 0.27, most: 460};

/** Whether the window is `wide` enough for the desk at the user's text size, and the width of the columns beside the map. */
export const useDeskLayout = () => {
    const {room, scale} = useTextRoom();
    const wide = room >= DESK_FROM;
    const side = Math.min(SIDE.most, Math.max(SIDE.least, room * SIDE.share));

    return {wide, sideWidth: wide ? Math.round(side * scale) : null};
};
