import {ok} from './client.js';

export const HEADER = 'number,title,faction,points,briefing,objective,lat,lng,radius,check';

export const CLEAN = `${HEADER}
1001,Brücke halten,Red,1500,"Take both ends, then hold.
Say ""Jäger"" on the radio.",North end,46.49871,-27.50123,25,yes
1001,,,,,South end,46.49812,-27.50098,40,no
1002,Scout the mill,Red,50,,,,,,
2001,Raid the depot,Blue,200,Get in; get out.,Depot,46.50234,-27.49312,30,yes
`;

export const placesOf = ({problems}) => problems.map(({row, column, code}) => [row, column, code]);

/** The sheet routes of the event that `currentGame()` gives, as its game master. */
export const sheetRoutes = (currentGame) => {
    const path = () => `/events/${currentGame().event.id}/missions`;

    const send = (content, query = '', {client = currentGame().gameMaster, headers} = {}) => {
        const form = new FormData();

        form.append('file', new Blob([content]), 'script');

        return client.post(`${path()}/import${query}`, form, headers);
    };

    return {
        send,
        preview: (content, query = '') => ok(send(content, `?preview=true${query}`)),
        stored: () => ok(currentGame().gameMaster.get(path())),
        download: (name, language = 'en') => ok(currentGame().gameMaster.get(`${path()}/${name}.csv`, undefined, {'accept-language': language})),
    };
};
