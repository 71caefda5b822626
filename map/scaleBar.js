const LONGEST_PX = 96;

/** The longest of 1, 2, 5, 10, 20, 50… that fits. */
const roundDown = (metres) => {
    const power = 10 ** Math.floor(Math.log10(metres));

    return power * ([5, 2].find((step) => step * power <= metres) ?? 1);
};

/** Keeps `bar` at a round distance. MapLibre's own is rewritten in every frame of a pan, which has the page laid out each time. */
export const showScale = (map, bar) => {
    const update = () => {
        const {x, y} = map.project(map.getCenter());
        const longestM = map.getCenter().distanceTo(map.unproject([x + LONGEST_PX, y]));
        const metres = roundDown(longestM);

        bar.style.width = `${(LONGEST_PX * metres) / longestM}px`;
        bar.textContent = metres < 1000 ? `${metres} m` : `${metres / 1000} km`;
    };

    map.on('zoom', update);
    map.on('moveend', update);
    update();
};
