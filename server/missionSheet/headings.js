const words = (text) => text.split(', ');

/**
 * The header that exports write, and the other names that imports know. A name in `also` always means its column.
 * One in `guesses` does only if no other heading has taken that column, and earlier ones go first.
 */
export const HEADINGS = {
    title: {
        en: 'title',
        de: 'Titel',
        also: words('mission title, Missionstitel'),
        guesses: words('mission name, Missionsname, mission, missions, Missionen, name, task, game, scenario, quest, Szenario, Spiel, Aufgabe, Bezeichnung'),
    },
    number: {
        en: 'number',
        de: 'Nummer',
        also: words('no, nr, mission number, mission no, Missionsnummer, Missionsnr'),
        guesses: words('id, mission id, num, ref, lfd. Nr, mission'),
    },
    faction: {
        en: 'faction',
        de: 'Fraktion',
        also: words('Partei'),
        guesses: words('factions, team, teams, side, sides, army, force, assigned to, for, Fraktionen, Seite, Mannschaft, Armee, Lager, für'),
    },
    points: {
        en: 'points',
        de: 'Punkte',
        guesses: words('pts, pt, point, point value, points value, score, victory points, VP, value, reward, worth, Pkt, Pkte, Siegpunkte, Punktzahl, Wert'),
    },
    briefing: {
        en: 'briefing',
        de: 'Briefing',
        also: words('description, Befehl, Auftrag, Einweisung, Beschreibung'),
        guesses: words('brief, mission briefing, mission brief, mission description, orders, order text, instructions, desc, Anweisung, Missionsbeschreibung'),
    },
    lat: {en: 'lat', de: 'Breite', also: words('latitude, Breitengrad')},
    lng: {en: 'lng', de: 'Länge', also: words('lon, long, longitude, Laenge, Längengrad, Laengengrad')},
    place: {
        guesses: words(
            'coordinates, coordinate, coords, Koordinaten, Koordinate, lat/lon, lat/long, lat/lng, GPS, GPS coordinates, MGRS, UTM, UTMREF, grid, grid ref, ' +
                'grid reference, position, location, place, where, map, map link, link, Standort, Ort, Karte',
        ),
    },
    objective: {
        en: 'objective',
        de: 'Ziel',
        also: words('objectives, label, Zielpunkt, Missionsziel'),
        guesses: words('objective name, target, checkpoint, waypoint, location name, location, place, site, where, Zielort, Prüfpunkt, Standort, Ort'),
        needsPlace: true,
    },
    radius: {en: 'radius', de: 'Radius', also: words('radiusM'), guesses: words('range, tolerance, Umkreis'), needsPlace: true},
    check: {
        en: 'check',
        de: 'Prüfung',
        also: words('requiresCheck, Pruefung, prüfen, Kontrolle'),
        guesses: words('verify, check required, needs check, GPS check'),
        needsPlace: true,
    },
    // Not "Time", "Start" or "Notes": many a sheet has those for its readers, and a wrong guess would offer missions by itself.
    offerAt: {en: 'offer at', de: 'Angebot um', guesses: words('offer, offer time, offered at, Angebot, Angebotszeit, anbieten um')},
    dueAt: {en: 'due at', de: 'Fällig um', guesses: words('due, due by, due time, deadline, Frist, fällig, faellig')},
    verifyWhen: {
        en: 'verify when',
        de: 'Prüfung ab',
        also: words('verification starts, start verification, start of verification, Start der Prüfung, Pruefung ab, Prüfung startet'),
    },
    contest: {en: 'contest', de: 'Wettstreit'},
    staffNote: {en: 'staff note', de: 'Orga-Notiz', guesses: words('staff notes, note for staff, Orga-Notizen, Notiz für die Orga')},
};
