// What the print pack says, with times in the event's zone.

const english = ({time, number, timeZone}) => ({
    forEveryone: 'For everyone',
    forStaff: 'For staff only',
    forFaction: (name) => `For ${name} only`,
    footer: ({printedAt, page, pages}) => `Times in ${timeZone} · Printed ${time(printedAt)} · Page ${page} of ${pages}`,
    radius: (metres) => `radius ${number(metres)} m`,
    contest: (label) => `Contest: ${label}`,
    poster: {
        title: 'Join poster',
        scan: "Scan with your phone's camera to join",
        orType: (page) => `Or open ${page} and type this code:`,
        admission: 'No account, nothing to install. You get orders once your general admits you.',
        control: (phone) => `Control: ${phone}`,
    },
    order: {
        title: 'Order cards',
        number: (mission) => `Order ${mission}`,
        due: (at) => `Due ${time(at)}`,
        scan: (page) => `Open ${page} and scan this code there. It shows the order as it now stands.`,
        sealed: 'Sealed order',
        sealedHint: 'The code opens it when its time has come.',
        objectives: 'Objectives',
        briefing: 'Briefing',
    },
    timetable: {title: 'Timetable', headings: ['Offer', 'Due', 'Mission', 'Faction', 'Points']},
    checkpoints: {title: 'Checkpoints', headings: ['Mission', 'Checkpoint', 'Grid reference', 'Due', '✓']},
    map: {
        title: 'Field map',
        north: 'N',
        scale: (scale) => `1:${number(scale)} when printed at 100 %`,
        grid: (squares, metres) => `MGRS grid ${squares}, ${number(metres)} m`,
        noData: 'No map data here',
        fictional: 'Fictional training ground',
        event: {field: 'Playing field', terrain: 'Terrain', hq: 'HQ', objective: 'Objective'},
        zones: {safe: 'Safe zone', noGo: 'No-go area', respawn: 'Respawn', firstAid: 'First aid', parking: 'Parking'},
        lines: {
            ...{road: 'Road', track: 'Track', path: 'Path', stream: 'Stream', ditch: 'Ditch', fence: 'Fence', wall: 'Wall', hedge: 'Hedge'},
            ...{ruins: 'Ruined wall', earthwork: 'Trench, bank', cliff: 'Cliff', powerLine: 'Power line', contour: 'Contour'},
        },
        symbols: {
            ...{peak: 'Peak', ruins: 'Ruins', bunker: 'Bunker', tower: 'Tower, high seat', gate: 'Gate', water: 'Spring, tap', shelter: 'Shelter'},
            ...{cave: 'Cave', camp: 'Camp site', church: 'Place of worship', viewpoint: 'Viewpoint', parking: 'Parking', aid: 'Hospital'},
        },
        areas: {
            ...{forest: 'Forest', scrub: 'Scrub, heath', grass: 'Grass', farmland: 'Farmland', wetland: 'Marsh, ice', rock: 'Rock, paving'},
            ...{sand: 'Sand', water: 'Water', built: 'Built-up area', building: 'Building'},
        },
    },
});

const german = ({time, number, timeZone}) => ({
    forEveryone: 'Für alle',
    forStaff: 'Nur für die Orga',
    forFaction: (name) => `Nur für ${name}`,
    footer: ({printedAt, page, pages}) => `Zeiten in ${timeZone} · Gedruckt ${time(printedAt)} · Seite ${page} von ${pages}`,
    radius: (metres) => `Radius ${number(metres)} m`,
    contest: (label) => `Wettstreit: ${label}`,
    poster: {
        title: 'Beitrittsplakat',
        scan: 'Mit der Handykamera scannen und beitreten',
        orType: (page) => `Oder öffne ${page} und gib diesen Code ein:`,
        admission: 'Kein Konto, keine Installation. Befehle bekommst du, sobald dein General dich zulässt.',
        control: (phone) => `Spielleitung: ${phone}`,
    },
    order: {
        title: 'Befehlskarten',
        number: (mission) => `Befehl ${mission}`,
        due: (at) => `Frist ${time(at)}`,
        scan: (page) => `Öffne ${page} und scanne dort diesen Code. Er zeigt den aktuellen Stand des Befehls.`,
        sealed: 'Versiegelter Befehl',
        sealedHint: 'Der Code öffnet ihn, wenn es so weit ist.',
        objectives: 'Ziele',
        briefing: 'Briefing',
    },
    timetable: {title: 'Zeitplan', headings: ['Angebot', 'Frist', 'Mission', 'Fraktion', 'Punkte']},
    checkpoints: {title: 'Prüfpunkte', headings: ['Mission', 'Prüfpunkt', 'Koordinaten', 'Frist', '✓']},
    map: {
        title: 'Lageplan',
        north: 'N',
        scale: (scale) => `1:${number(scale)} beim Druck in 100 %`,
        grid: (squares, metres) => `MGRS-Gitter ${squares}, ${number(metres)} m`,
        noData: 'Hier gibt es keine Kartendaten',
        fictional: 'Fiktives Übungsgelände',
        event: {field: 'Spielfeld', terrain: 'Gelände', hq: 'HQ', objective: 'Ziel'},
        zones: {safe: 'Safe Zone', noGo: 'Sperrgebiet', respawn: 'Respawn', firstAid: 'Erste Hilfe', parking: 'Parkplatz'},
        lines: {
            ...{road: 'Straße', track: 'Fahrweg', path: 'Pfad', stream: 'Bach', ditch: 'Graben', fence: 'Zaun', wall: 'Mauer', hedge: 'Hecke'},
            ...{ruins: 'Mauerrest', earthwork: 'Stellung, Wall', cliff: 'Felswand', powerLine: 'Stromleitung', contour: 'Höhenlinie'},
        },
        symbols: {
            ...{peak: 'Gipfel', ruins: 'Ruine', bunker: 'Bunker', tower: 'Turm, Hochsitz', gate: 'Tor', water: 'Quelle, Brunnen', shelter: 'Unterstand'},
            ...{cave: 'Höhle', camp: 'Zeltplatz', church: 'Gotteshaus', viewpoint: 'Aussichtspunkt', parking: 'Parkplatz', aid: 'Krankenhaus'},
        },
        areas: {
            ...{forest: 'Wald', scrub: 'Gebüsch, Heide', grass: 'Wiese', farmland: 'Acker', wetland: 'Sumpf, Eis', rock: 'Fels, Pflaster'},
            ...{sand: 'Sand', water: 'Wasser', built: 'Siedlung', building: 'Gebäude'},
        },
    },
});

const LANGUAGES = {en: {locale: 'en-GB', wordsWith: english}, de: {locale: 'de-DE', wordsWith: german}};

export const createWords = (language, timeZone) => {
    const {locale, wordsWith} = LANGUAGES[language];
    const parts = {timeZone, weekday: 'short', day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit'};
    const times = new Intl.DateTimeFormat(locale, parts);
    const periods = new Intl.DateTimeFormat(locale, {...parts, year: 'numeric'});
    const {format: number} = new Intl.NumberFormat(locale);
    const time = (at) => times.format(new Date(at));

    return {time, number, period: (from, to) => periods.formatRange(new Date(from), new Date(to)), ...wordsWith({time, number, timeZone})};
};
