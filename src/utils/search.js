const fold = (text) =>
    String(text ?? '')
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[łøßđ]/g, (letter) => ({ł: 'l', ø: 'o', ß: 'ss', đ: 'd'})[letter]);

/** A test for what was typed into a search: every word must occur in one of the texts, whatever its case or accents. */
export const searchFor = (query) => {
    const words = fold(query).split(/\s+/).filter(Boolean);

    return (...texts) => {
        const haystack = words.length > 0 ? fold(texts.join(' ')) : '';

        return words.every((word) => haystack.includes(word));
    };
};
