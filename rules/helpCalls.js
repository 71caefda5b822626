/** The address that dials a number as people write it. In "+49 (0)170 …" the 0 is not dialled. */
export const dialAddressOf = (number) => {
    const dialled = number.includes('+') ? number.replace(/\(\s*0\s*\)/, '') : number;

    return `tel:${dialled.replace(/[^\d+]/g, '')}`;
};
