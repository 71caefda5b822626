/** Why a text is no place, worded to follow a field's label or the quoted cell. */
export const PLACE_FAULTS = {
    notAPlace: {
        en: 'must be coordinates such as 42.53825, 1.48640, a grid reference, UTM or the link of a map',
        de: 'muss aus Koordinaten wie 42.53825, 1.48640, einer Gitterangabe, UTM oder dem Link einer Karte bestehen',
    },
    shortLink: {
        en: 'is a short link, which holds no coordinates. Open it, and copy the coordinates or the full address',
        de: 'ist ein Kurzlink ohne Koordinaten. Öffne ihn und kopiere die Koordinaten oder die ganze Adresse',
    },
    linkWithoutPlace: {
        en: 'is a link that does not spell out one place. Open it, and copy the coordinates',
        de: 'ist ein Link, der keinen einzelnen Ort nennt. Öffne ihn und kopiere die Koordinaten',
    },
    unknownSquare: {
        en: 'is a short grid reference, and the event has no playing field or objective near it. Write it in full, as in 31T CH 757 106',
        de: 'ist eine kurze Gitterangabe, und das Event hat in der Nähe weder Spielfeld noch Ziel. Schreibe sie ganz aus, etwa 31T CH 757 106',
    },
};
