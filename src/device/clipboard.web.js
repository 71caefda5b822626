// Plain HTTP has no Clipboard API, but still allows the older command.
const copyByCommand = (text) => {
    const fill = (event) => {
        event.clipboardData.setData('text/plain', text);
        event.preventDefault();
    };

    document.addEventListener('copy', fill);
    document.execCommand('copy');
    document.removeEventListener('copy', fill);
};

export const clipboard = {
    copy: async (text) => (navigator.clipboard ? navigator.clipboard.writeText(text).catch(() => copyByCommand(text)) : copyByCommand(text)),
};
